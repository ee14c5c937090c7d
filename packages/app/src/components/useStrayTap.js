import { useEffect, useId } from 'react';

export const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 24;

let lastTap = {};

const noteChange = () => {
  lastTap.changedScreen = true;
};

/**
 * Gives a test for the second half of a double tap, whose first half put this
 * control under the finger. A double tap on Close must not key the PTT button
 * behind it, nor one on Next press Save.
 */
export const useStrayTap = () => {
  const control = useId();
  useEffect(() => {
    noteChange();
    return noteChange;
  }, []);

  return event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A D-pad or a screen reader presses no spot.
    if (!x) return false;
    const isStray =
      lastTap.changedScreen &&
      lastTap.control !== control &&
      event.timeStamp - lastTap.at < DOUBLE_TAP_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT;
    if (!isStray) lastTap = { control, x, y, at: event.timeStamp };
    return isStray;
  };
};
