import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from './Glyph.jsx';
import { RoundButton } from './RoundButton.jsx';
import { Row } from './Row.jsx';
import { themed } from './theme.js';

/**
 * A row whose menu opens on a long press or from its ⋮ button. Swiping it to
 * the left is a short cut to `onSwipe`, which should be in that menu too.
 */
export const SwipeRow = ({ onPress, onMenu, onSwipe, ...row }) => {
  const styles = useStyles();
  const swipeable = useRef(null);
  // A swipe or a long press also ends as a press of the row, which it was not.
  const [inGesture, setInGesture] = useState(false);

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => {
      setInGesture(true);
      onMenu();
    })
    .onEnd(() => setTimeout(() => setInGesture(false), 100));

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setInGesture(true)}
      onSwipeableClose={() => setInGesture(false)}
      onSwipeableWillOpen={() => {
        swipeable.current.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Glyph name="trash-2" colour="onFill" />
        </View>
      )}
    >
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false}>
          <Row {...row} onPress={() => inGesture || onPress()}>
            <RoundButton
              icon="more-vertical"
              fill={null}
              colour="quiet"
              label={`More for ${row.title}`}
              testID={`${row.testID}-menu`}
              onPress={onMenu}
            />
          </Row>
        </View>
      </GestureDetector>
    </Swipeable>
  );
};

const useStyles = themed(({ colours }) => ({
  // The swipeable clips, and the row's focus ring reaches past its margin.
  container: { marginHorizontal: -5 },
  content: { paddingHorizontal: 5, backgroundColor: colours.page },
  behind: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.danger
  }
}));
