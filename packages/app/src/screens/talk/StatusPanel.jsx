import { View } from 'react-native';

import { LinkHealth } from './LinkHealth.jsx';
import { Control } from '../../components/Control.jsx';
import { Glyph } from '../../components/Glyph.jsx';
import { Label } from '../../components/Label.jsx';
import { useOverlays } from '../../components/Overlays.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { callLabel, registrationLabel } from '../../radio/wording.js';
import { clock, dataSize, joined } from '../format.js';
import { useCall, useMeter } from '../useRadio.js';

const Figure = props => {
  const { compact } = useTheme();
  return (
    <Label
      strong={!compact}
      size={compact ? 'caption' : 'note'}
      maxFontSizeMultiplier={compact ? 1.15 : 1.4}
      {...props}
    />
  );
};

const Registration = ({ account }) => {
  const label = useCall(registrationLabel);
  return (
    <Figure testID="registration">
      {account.protocol === 'usrp' ? 'n/a' : label}
    </Figure>
  );
};

const Connection = () => {
  const { compact } = useTheme();
  const label = useCall(callLabel);
  const connected = useCall(call => call.callState === 'connected');
  const rttMs = useMeter('rttMs');
  const poor = useMeter('poorLink') && connected;
  const roundTrip = connected && !compact && rttMs !== null && `${rttMs} ms`;
  return (
    <Figure testID="connection" colour={poor ? 'alarm' : 'text'}>
      {joined(poor ? 'Poor link' : label, roundTrip)}
    </Figure>
  );
};

const Duration = () => (
  <Figure testID="duration">{clock(useMeter('durationSeconds'))}</Figure>
);

const Bytes = ({ name, icon, verb }) => {
  const size = dataSize(useMeter(name));
  return (
    <View role="img" aria-label={`${size} ${verb}`} style={useStyles().bytes}>
      <Glyph name={icon} size={13} colour="quiet" />
      <Figure testID={name}>{size}</Figure>
    </View>
  );
};

const Data = () => (
  <View style={useStyles().data}>
    <Bytes name="bytesSent" icon="arrow-up" verb="sent" />
    <Bytes name="bytesRecv" icon="arrow-down" verb="received" />
  </View>
);

const CELLS = Object.entries({ Registration, Connection, Duration, Data });

/** Each figure follows its own value, so that a change redraws nothing else. */
export const StatusPanel = ({ account }) => {
  const { compact } = useTheme();
  const { ask } = useOverlays();
  const styles = useStyles();
  const showHealth = () =>
    ask({
      title: 'Link health',
      cancel: 'Close',
      body: <LinkHealth account={account} />
    });

  return (
    <Control
      testID="status"
      accessibilityHint="Shows link health"
      onPress={showHealth}
      style={styles.panel}
    >
      {CELLS.map(([title, Value]) => (
        <View key={title} style={styles.cell}>
          {!compact && (
            <Label size="caption" colour="quiet" maxFontSizeMultiplier={1.4}>
              {title}
            </Label>
          )}
          <Value account={account} />
        </View>
      ))}
    </Control>
  );
};

const useStyles = themed(({ colours, compact, target }) => ({
  panel: {
    minHeight: target,
    paddingVertical: compact ? 2 : 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.line
  },
  cell: compact ? { minWidth: '38%' } : { width: '50%', paddingVertical: 5 },
  data: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  bytes: { flexDirection: 'row', alignItems: 'center' }
}));
