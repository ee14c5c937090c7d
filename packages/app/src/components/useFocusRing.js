import { useState } from 'react';

import { useTheme } from './theme.js';

const OUTSIDE = { outlineOffset: 1 };

/**
 * The ring that shows where the D-pad is: `[style, props]`. On a filled control
 * it goes outside, where the fill cannot hide it.
 */
export const useFocusRing = filled => {
  const { focusRing } = useTheme();
  const [focused, setFocused] = useState(false);
  return [
    focused && [focusRing, filled && OUTSIDE],
    { onFocus: () => setFocused(true), onBlur: () => setFocused(false) }
  ];
};
