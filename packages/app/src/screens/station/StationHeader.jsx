import { isLive } from '@fullquiet/engine';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Caption } from '../../components/Caption.jsx';
import { Disc } from '../../components/Disc.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { accountIcon, stateDot } from '../accountLook.js';
import { useCall, useRadio } from '../useRadio.js';

const describe = ({ protocol, nodeNumber, host }) =>
  protocol === 'iax2' ? `IAX2 · node ${nodeNumber}` : `USRP · ${host}`;

export const StationHeader = ({ account }) => {
  const { call } = useRadio();
  const navigation = useNavigation();
  const { compact } = useTheme();
  const styles = useStyles();
  const dot = useCall(stateDot);
  const live = useCall(({ callState }) => isLive(callState));

  const button = live
    ? {
        icon: 'phone-off',
        colour: 'alarm',
        label: 'Disconnect',
        testID: 'disconnect',
        onPress: call.disconnect
      }
    : {
        icon: 'edit-2',
        label: 'Edit account',
        onPress: () => navigation.navigate('Wizard', { accountId: account.id })
      };

  return (
    <>
      <View style={styles.pill}>
        <View>
          {!compact && (
            <Disc size={46} fill="primary" icon={accountIcon(account)} />
          )}
          <Disc
            size={compact ? 10 : 15}
            fill={dot}
            style={!compact && styles.dot}
          />
        </View>
        <Caption
          title={account.name}
          detail={!compact && describe(account)}
          lines={1}
          maxScale={1.3}
        />
      </View>
      <RoundButton {...button} />
    </>
  );
};

const useStyles = themed(({ colours, compact, gap }) => ({
  pill: {
    flex: 1,
    paddingRight: gap,
    borderRadius: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    backgroundColor: compact ? undefined : colours.surface
  },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    borderWidth: 2,
    borderColor: colours.page
  }
}));
