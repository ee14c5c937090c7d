import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame late, so that a tap is answered before a slow
 * render. React's own deferred renders start again whenever the meter moves,
 * and on a slow handset they would not finish while someone is talking.
 */
export const useAfterFrame = (value, initial = value) => {
  const [late, setLate] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setLate(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return late;
};
