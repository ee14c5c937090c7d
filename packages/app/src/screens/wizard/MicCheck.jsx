import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Meter } from '../../components/Meter.jsx';
import { Remark } from '../../components/Remark.jsx';
import { useRadio, useWatch } from '../useRadio.js';

const VERDICTS = {
  clipping: {
    kind: 'error',
    text: 'Too loud: it clipped. Lower the transmit gain.'
  },
  silent: {
    kind: 'error',
    text: 'No sound. Speak closer, or raise the transmit gain.'
  }
};

const remarkOn = check => {
  if (!check)
    return { text: 'Records five seconds and plays them back, off the air.' };
  if (check.phase === 'recording')
    return { text: `Speak now. ${check.secondsLeft} s left.` };
  if (check.phase === 'playing') return { text: 'Playing it back.' };
  return (
    VERDICTS[check.warning] ?? {
      kind: 'done',
      text: 'The microphone works, with no clipping.'
    }
  );
};

export const MicCheck = ({ gains }) => {
  const { micCheck } = useRadio();
  const check = useWatch('checks', checks => checks.microphone);
  const running = check && check.phase !== 'done';
  useEffect(() => micCheck.cancel, [micCheck]);

  return (
    <View style={styles.check}>
      <ActionButton
        kind="outline"
        icon={running ? 'square' : 'mic'}
        title={running ? 'Stop' : 'Check microphone'}
        onPress={() => (running ? micCheck.cancel() : micCheck.start(gains))}
      />
      {check?.phase === 'recording' && <Meter level={check.level} />}
      <Remark {...remarkOn(check)} />
    </View>
  );
};

const styles = StyleSheet.create({ check: { gap: 8 } });
