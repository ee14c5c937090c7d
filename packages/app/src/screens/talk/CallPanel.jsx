import { isLive } from '@fullquiet/engine';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Banner } from '../../components/Banner.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { Remark } from '../../components/Remark.jsx';
import { themed } from '../../components/theme.js';
import { FaultBanner } from '../shell/FaultBanner.jsx';
import { useCall, useMeter, useRadio, useWatch } from '../useRadio.js';

const Waiting = ({ account, online }) => {
  const { fault, ringing } = useCall();
  const retrySeconds = useMeter('retrySeconds');
  if (!online)
    return (
      <Banner
        icon="wifi-off"
        title="No network"
        text="Reconnects as soon as it is back."
      />
    );
  if (ringing)
    return <Remark text="Ringing. Some nodes take 15 seconds to let you in." />;
  return (
    <>
      {fault && <FaultBanner fault={fault} />}
      <Remark
        text={
          retrySeconds
            ? `Trying again in ${retrySeconds} s.`
            : `Calling ${account.host}…`
        }
      />
    </>
  );
};

const Resting = ({ account, online }) => {
  const { call } = useRadio();
  const navigation = useNavigation();
  const fault = useCall(state => state.fault);
  const edit = () => navigation.navigate('Wizard', { accountId: account.id });
  return (
    <>
      {!online && (
        <Banner
          icon="wifi-off"
          title="No network"
          text="Turn on Wi-Fi or mobile data."
        />
      )}
      {online && fault && <FaultBanner grave fault={fault} />}
      <ButtonRow
        buttons={[
          fault?.field && { title: 'Edit', kind: 'plain', onPress: edit },
          {
            title: 'Connect',
            icon: 'radio',
            testID: 'connect',
            disabled: !online,
            onPress: () => call.connect(account.id)
          }
        ]}
      />
    </>
  );
};

/** What stands between the operator and a connected call. */
export const CallPanel = ({ account }) => {
  const online = useWatch('phone', phone => phone.online);
  const Body = useCall(call => isLive(call.callState)) ? Waiting : Resting;
  return (
    <View style={useStyles().panel}>
      <Body account={account} online={online} />
    </View>
  );
};

const useStyles = themed(({ gap }) => ({ panel: { paddingTop: 6, gap } }));
