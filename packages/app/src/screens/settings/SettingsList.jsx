import { useNavigation } from '@react-navigation/native';

import { settingRows } from './settingRows.js';
import { Scroller } from '../../components/Scroller.jsx';
import { StorageBanners } from '../shell/StorageBanners.jsx';
import {
  useRadio,
  useReport,
  useSelectedAccount,
  useSetting,
  useWatch
} from '../useRadio.js';

export const SettingsList = () => {
  const background = useSetting('background');
  const rows = settingRows({
    radio: useRadio(),
    account: useSelectedAccount(),
    isStatusHidden: useWatch(
      'phone',
      phone => background && phone.permissions.notifications === false
    ),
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
