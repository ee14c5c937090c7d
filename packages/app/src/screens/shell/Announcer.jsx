import { useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AnnounceContext } from '../../components/announcements.js';
import { useRadio } from '../useRadio.js';

const MOST_HELD = 3;

/** Holds back the screen reader's announcements while they would go on the air. */
export const Announcer = ({ children }) => {
  const { call } = useRadio().stores;
  const held = useRef([]);

  const announce = useCallback(
    (...texts) => {
      held.current = [...held.current, ...texts].slice(-MOST_HELD);
      if (call.getState().tx || !held.current.length) return;
      AccessibilityInfo.announceForAccessibility(
        held.current.splice(0).join('. ')
      );
    },
    [call]
  );

  useEffect(
    () =>
      call.subscribe(
        ({ tx }) => tx,
        () => announce()
      ),
    [call, announce]
  );

  return <AnnounceContext value={announce}>{children}</AnnounceContext>;
};
