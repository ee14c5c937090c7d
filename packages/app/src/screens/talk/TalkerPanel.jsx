import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { talkgroupOf, useTalkerName } from './useTalkerName.js';
import { ActionButton } from '../../components/ActionButton.jsx';
import { Control } from '../../components/Control.jsx';
import { Label } from '../../components/Label.jsx';
import { Meter } from '../../components/Meter.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { RADIUS, themed, useTheme } from '../../components/theme.js';
import { age, clock, joined } from '../format.js';
import { useNow } from '../useNow.js';
import { useCall, useMeter, useRadio, useWatch } from '../useRadio.js';

const MIC_WARNINGS = {
  clipping: 'Too loud: clipping',
  silent: 'No sound from the microphone'
};

const LiveMeter = () => <Meter level={useMeter('level')} />;

const Activity = ({ over, receiving, replaying }) => {
  const { compact } = useTheme();
  const now = useNow();
  const seconds = useMeter('overSeconds');
  const warning = MIC_WARNINGS[useMeter('micWarning')];
  const muted = useWatch('phone', phone => phone.interruption === 'began');

  const describe = () => {
    if (muted) return 'Muted: audio is in use elsewhere';
    if (receiving)
      return joined('Receiving', talkgroupOf(over), clock(seconds));
    if (replaying) return 'Replaying';
    return joined(
      (over && talkgroupOf(over)) || 'Last talker',
      over && age(over.at, now, ' ago')
    );
  };

  return (
    <Label
      numberOfLines={1}
      maxFontSizeMultiplier={compact ? 1.15 : 1.4}
      size="caption"
      strong={Boolean(warning)}
      colour={warning ? 'alarm' : 'quiet'}
      testID="activity"
    >
      {warning ?? describe()}
    </Label>
  );
};

const PrivateCallButton = ({ talker }) => {
  const { bridge } = useRadio();
  const { talkgroup, wayBack } = useWatch('bridge');
  const reply = talker?.private && `${talker.dmrId}#`;
  const [title, dialString] =
    reply && reply !== talkgroup
      ? ['Reply', reply]
      : [`Back to ${wayBack}`, wayBack];
  return (
    Boolean(dialString) && (
      <ActionButton
        kind="link"
        title={title}
        onPress={() => bridge.tune({ dialString })}
      />
    )
  );
};

export const TalkerPanel = ({ account }) => {
  const { heard } = useRadio();
  const navigation = useNavigation();
  const styles = useStyles();
  const nameOf = useTalkerName(account);
  const answered = useCall(call => call.answered);
  const { current, overs, playing } = useWatch('heard');
  const last = overs.find(({ accountId }) => accountId === account.id);
  const over = current ?? last;
  const nobody =
    account.usrpPeer === 'bridge' && !answered
      ? 'No reply yet'
      : 'Nothing heard yet';

  return (
    <View style={styles.panel}>
      <View style={styles.line}>
        <Control
          accessibilityHint="Opens the Heard list"
          onPress={() => navigation.navigate('Heard')}
          style={styles.talker}
        >
          <Activity
            over={over}
            receiving={Boolean(current)}
            replaying={playing !== null}
          />
          <Label
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            strong={Boolean(over)}
            size="display"
            colour={over ? 'text' : 'quiet'}
            testID="talker"
          >
            {over ? nameOf(over) : nobody}
          </Label>
        </Control>
        <PrivateCallButton talker={over?.talker} />
        <RoundButton
          icon={playing ? 'square' : 'rotate-ccw'}
          label={playing ? 'Stop replay' : 'Replay last over'}
          testID="replay"
          disabled={!last?.hasAudio}
          onPress={() => (playing ? heard.stop() : heard.replay(last))}
        />
      </View>
      <LiveMeter />
    </View>
  );
};

const useStyles = themed(({ compact, target }) => ({
  panel: { paddingTop: compact ? 2 : 0, gap: compact ? 2 : 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  talker: {
    flex: 1,
    minHeight: target,
    marginLeft: -5,
    paddingHorizontal: 5,
    borderRadius: RADIUS,
    justifyContent: 'center',
    gap: compact ? 0 : 4
  }
}));
