import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOverlays } from '../../components/Overlays.jsx';
import { useRadio, useWatch } from '../useRadio.js';

/** Puts the radio's questions, and a bridge's menus, to the operator. */
export const Prompts = () => {
  const radio = useRadio();
  const navigation = useNavigation();
  const { ask, menu } = useOverlays();
  const prompt = useWatch('attention', attention => attention.prompt);
  const menuOpen = useWatch('bridge', bridge => bridge.menuOpen);
  // A menu would cover the button that is being held.
  const isMenuDue = useWatch('call', ({ tx }) => menuOpen && !tx);

  const showPrompt = useEffectEvent(({ kind, accountId }) => {
    const questions = {
      microphone: {
        title: 'Microphone is off',
        text: 'You can listen, but to talk, allow the microphone in the phone’s settings.',
        buttons: [
          { title: 'Open settings', onPress: () => radio.openSettings('app') }
        ]
      },
      password: {
        title: 'Password needed',
        text: 'The phone’s secure store no longer has this account’s password.',
        buttons: [
          {
            title: 'Enter password',
            onPress: () =>
              navigation.navigate('Wizard', {
                accountId,
                step: 'password',
                askPassword: true
              })
          }
        ]
      }
    };
    radio.closePrompt();
    ask(questions[kind]);
  });

  const showMenu = useEffectEvent(() => {
    radio.bridge.showMenu(false);
    menu({
      title: 'Bridge menu',
      items: radio.stores.bridge
        .getState()
        .menu.map(({ label, dialString }) => ({
          title: label,
          icon: 'corner-down-right',
          onPress: () => radio.bridge.tune({ dialString })
        }))
    });
  });

  useEffect(() => {
    if (prompt) showPrompt(prompt);
  }, [prompt]);

  useEffect(() => {
    if (isMenuDue) showMenu();
  }, [isMenuDue]);

  return null;
};
