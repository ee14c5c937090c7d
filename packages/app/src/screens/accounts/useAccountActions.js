import { isLive } from '@fullquiet/engine';
import { useNavigation } from '@react-navigation/native';

import { useOverlays } from '../../components/Overlays.jsx';
import { useRadio, useReport } from '../useRadio.js';

export const useAccountActions = ({ id, name }, live) => {
  const radio = useRadio();
  const navigation = useNavigation();
  const { ask, menu } = useOverlays();
  const report = useReport();

  const select = () => {
    radio.changeSettings({ selectedAccountId: id });
    navigation.navigate('Station');
  };

  const open = () => {
    const { accountId, callState } = radio.stores.call.getState();
    if (live || !isLive(callState)) return select();
    ask({
      title: `Disconnect ${radio.accounts.find(accountId).name}?`,
      text: 'One account is connected at a time.',
      buttons: [
        {
          title: 'Disconnect',
          kind: 'danger',
          onPress: () => {
            radio.call.disconnect();
            select();
          }
        }
      ]
    });
  };

  const askToDelete = () =>
    ask(
      live
        ? {
            title: `${name} is connected`,
            text: 'Disconnect it before you delete it.',
            cancel: 'OK'
          }
        : {
            title: `Delete ${name}?`,
            text: 'Its password and messages go with it.',
            buttons: [
              {
                title: 'Delete',
                kind: 'danger',
                onPress: () => report(radio.accounts.remove(id))
              }
            ]
          }
    );

  const showMenu = () =>
    menu({
      title: name,
      items: [
        {
          title: 'Edit',
          icon: 'edit-2',
          onPress: () => navigation.navigate('Wizard', { accountId: id })
        },
        {
          title: 'Duplicate',
          icon: 'copy',
          onPress: () => report(radio.accounts.duplicate(id))
        },
        {
          title: 'Delete',
          icon: 'trash-2',
          colour: 'alarm',
          onPress: askToDelete
        }
      ]
    });

  return { open, showMenu, askToDelete };
};
