import { useNavigation } from '@react-navigation/native';

import { settingRows } from './settingRows.js';
import { Scroller } from '../../components/Scroller.jsx';
import { StorageBanners } from '../shell/StorageBanners.jsx';
import {
  useRadio,
  useReport,
  useSelectedAccount,
  useWatch
} from '../useRadio.js';

export const SettingsList = () => {
  const radio = useRadio();
  const rows = settingRows({
    radio,
    settings: useWatch('settings'),
    account: useSelectedAccount(),
    notificationsDenied: useWatch(
      'phone',
      phone => phone.permissions.notifications === false
    ),
    showUnbuilt: radio.comingSoon,
    go: useNavigation().navigate,
    report: useReport()
  });

  return (
    <Scroller>
      <StorageBanners />
      {rows.map(([Draw, props]) => (
        <Draw key={props.title} {...props} />
      ))}
    </Scroller>
  );
};
