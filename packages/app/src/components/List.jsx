import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { themed } from './theme.js';
import { useAfterFrame } from './useAfterFrame.js';

const byId = item => String(item.id);

// Left on, rows that arrive at the top would stay out of sight above it.
const FROM_THE_TOP = { disabled: true };

export const List = props => {
  const styles = useStyles();
  // With no height, as on a hidden screen, FlashList finds that every row fits.
  const [hasRoom, setHasRoom] = useState(true);
  // The rest of a screen is drawn first, so that the tap has its answer.
  const isShown = useAfterFrame(hasRoom) && hasRoom;

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height > 0)}
    >
      {isShown && (
        <FlashList
          keyExtractor={byId}
          drawDistance={120}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FROM_THE_TOP}
          contentContainerStyle={styles.content}
          {...props}
        />
      )}
    </View>
  );
};

const useStyles = themed(({ gutter, gap }) => ({
  room: { flex: 1 },
  content: { paddingHorizontal: gutter, paddingBottom: gap }
}));
