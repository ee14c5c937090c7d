import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop.jsx';
import { Heading } from './Heading.jsx';
import { Row } from './Row.jsx';
import { themed } from './theme.js';
import { useAfterFrame } from './useAfterFrame.js';

const CANCEL = { title: 'Cancel', icon: 'x' };
const QUICKLY = { duration: 160 };

/** A menu of `items`, each `{ title, icon, detail?, colour?, onPress }`. */
export const MenuSheet = ({ title, items, onClose }) => {
  const styles = useStyles();
  const isDue = useAfterFrame(true, false);
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <>
      <Backdrop onPress={onClose} />
      {isDue && (
        <BottomSheet
          // Attached, it is clipped, and focusing a row as it rises scrolls it.
          detached
          enableOverDrag={false}
          enablePanDownToClose
          animationConfigs={QUICKLY}
          topInset={top}
          onClose={onClose}
          // Its defaults would hide the rows inside one adjustable element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView
            testID="menu"
            contentContainerStyle={[
              styles.content,
              {
                paddingBottom: bottom + 8,
                marginLeft: left,
                marginRight: right
              }
            ]}
          >
            <Heading title={title} />
            {[...items, CANCEL].map(({ icon, onPress, ...row }, place) => (
              <Row
                key={place}
                bare
                {...row}
                emblem={icon && { icon, colour: row.colour }}
                onPress={() => {
                  onClose();
                  onPress?.();
                }}
              />
            ))}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </>
  );
};

const useStyles = themed(({ colours, gutter, layout }) => ({
  sheet: {
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    overflow: 'hidden',
    backgroundColor: colours.page
  },
  content: { paddingHorizontal: gutter, gap: layout === 'portrait' ? 8 : 2 }
}));
