import { MOST_DIGITS } from '@fullquiet/engine';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useTheme } from '../../components/theme.js';
import { isBridge } from '../accountLook.js';
import { useRadio, useSetting } from '../useRadio.js';

/** Digits either leave as they are pressed, or are gathered and sent whole. */
export const useKeypad = account => {
  const { sendDigits, hardware, changeSettings } = useRadio();
  const { compact } = useTheme();
  const mustCompose = isBridge(account);
  const composing = (useSetting('composeDigits') ?? compact) || mustCompose;
  const [digits, setDigits] = useState('');

  const press = useCallback(
    key => {
      setDigits(shown =>
        composing
          ? (shown + key).slice(0, MOST_DIGITS)
          : (shown + key).slice(-MOST_DIGITS)
      );
      if (!composing) sendDigits(key);
    },
    [composing, sendDigits]
  );

  useFocusEffect(
    useCallback(() => hardware?.captureDigits(press), [hardware, press])
  );

  return {
    digits,
    composing,
    mustCompose,
    press,
    erase: () => setDigits(composing ? digits.slice(0, -1) : ''),

    async send() {
      setDigits('');
      if (!(await sendDigits(digits))) setDigits(typed => typed || digits);
    },

    setComposing(composeDigits) {
      setDigits('');
      changeSettings({ composeDigits });
    }
  };
};
