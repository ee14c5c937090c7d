import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop.jsx';
import { ButtonRow } from './ButtonRow.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed } from './theme.js';

/** A question and its `buttons`, each of which closes it. See `Overlays`. */
export const Dialog = ({
  title,
  text,
  body,
  buttons = [],
  cancel = 'Cancel',
  onClose
}) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // Cancel comes first, where a D-pad lands: a double press must confirm nothing.
  const all = [{ title: cancel, kind: 'plain' }, ...buttons].map(button => ({
    ...button,
    onPress: () => {
      onClose();
      button.onPress?.();
    }
  }));

  return (
    <Modal
      isVisible
      coverScreen={false}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropOpacity={1}
      customBackdrop={<Backdrop onPress={onClose} />}
      style={[styles.place, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.card} testID="dialog">
        <ScrollView contentContainerStyle={styles.content}>
          <Label strong role="heading" size="title">
            {title}
          </Label>
          {text && <Label size="note">{text}</Label>}
          {body}
          <ButtonRow buttons={all} />
        </ScrollView>
      </View>
    </Modal>
  );
};

const useStyles = themed(({ colours, gutter, compact }) => ({
  place: { margin: gutter, alignItems: 'center' },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS,
    backgroundColor: colours.page
  },
  content: { padding: gutter, gap: compact ? 8 : 16 }
}));
