import { isLive } from '@fullquiet/engine';
import { ScrollView, View } from 'react-native';

import { CallPanel } from './CallPanel.jsx';
import { PttButton } from './PttButton.jsx';
import { StatusPanel } from './StatusPanel.jsx';
import { TalkerPanel } from './TalkerPanel.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { useCall } from '../useRadio.js';

export const TalkScreen = ({ account }) => {
  const { compact } = useTheme();
  const styles = useStyles();
  const callState = useCall(call => call.callState);
  // A small screen has room for a failure or for the radio, not both.
  const onlyFailure =
    useCall(call => Boolean(call.fault)) && compact && !isLive(callState);

  return (
    <View style={styles.talk}>
      <ScrollView style={styles.facts} contentContainerStyle={styles.content}>
        {!onlyFailure && <StatusPanel account={account} />}
        {callState === 'connected' ? (
          <TalkerPanel account={account} />
        ) : (
          <CallPanel account={account} />
        )}
      </ScrollView>
      {!onlyFailure && <PttButton />}
    </View>
  );
};

const useStyles = themed(({ layout, gutter, compact }) => ({
  talk: { flex: 1, flexDirection: layout === 'landscape' ? 'row' : 'column' },
  facts: layout === 'landscape' ? { flex: 1 } : { flexGrow: 0, flexShrink: 1 },
  content: {
    // So that the button stays under the thumb as the call comes and goes.
    minHeight: layout === 'portrait' ? 204 : 0,
    paddingHorizontal: gutter,
    paddingBottom: 4,
    gap: compact ? 0 : 14
  }
}));
