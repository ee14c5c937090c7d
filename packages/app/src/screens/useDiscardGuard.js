import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from '../components/Overlays.jsx';

/**
 * Asks before a form with unsaved changes is left. `stepBack` may handle the
 * attempt instead, by returning true. Returns a function to call once saved.
 */
export const useDiscardGuard = (isChanged, stepBack) => {
  const navigation = useNavigation();
  const { ask } = useOverlays();
  const saved = useRef(false);

  usePreventRemove(true, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) return leave();
    if (stepBack?.(data.action)) return;
    if (!isChanged) return leave();
    ask({
      title: 'Discard changes?',
      text: 'What you entered has not been saved.',
      cancel: 'Keep editing',
      buttons: [{ title: 'Discard', kind: 'danger', onPress: leave }]
    });
  });

  return () => {
    saved.current = true;
  };
};
