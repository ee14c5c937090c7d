import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Control } from './Control.jsx';

const always = () => true;
const never = () => false;

/**
 * A control that is held. `onUp` follows every `onDown`: on release, when the
 * system takes the touch, or when the control leaves the screen. A D-pad or a
 * screen reader cannot hold, and calls `onActivate` instead.
 *
 * Touches go to a plain responder, since Pressable reports a release on a timer.
 */
export const HoldControl = ({
  onDown,
  onUp,
  onActivate,
  faceStyle,
  children,
  ...props
}) => {
  const letGo = useEffectEvent(onUp);
  useEffect(() => () => letGo(), []);

  // Android gives later fingers to the first one's target, so waiting for the
  // responder's release would let a resting palm hold the control down.
  const finger = useRef(null);
  const onGrant = event => {
    finger.current = event.nativeEvent.identifier;
    onDown(event);
  };
  const onFingerUp = ({ nativeEvent: { touches } }) => {
    if (!touches.some(touch => touch.identifier === finger.current)) onUp();
  };

  return (
    <Control
      filled
      {...props}
      // In a browser a click follows each touch, with a count in `detail`.
      onPress={event => event?.nativeEvent?.detail || onActivate()}
      onAccessibilityTap={onActivate}
    >
      <View
        style={[styles.face, faceStyle]}
        onStartShouldSetResponder={always}
        onResponderTerminationRequest={never}
        onResponderGrant={onGrant}
        onResponderEnd={onFingerUp}
        onResponderTerminate={() => onUp()}
      >
        {children}
      </View>
    </Control>
  );
};

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
    userSelect: 'none'
  }
});
