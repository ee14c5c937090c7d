import { View } from 'react-native';

import { Label } from '../../components/Label.jsx';
import { Readable } from '../../components/Readable.jsx';
import { themed } from '../../components/theme.js';
import { joined, when } from '../format.js';
import { useWatch } from '../useRadio.js';

const dayOf = at => new Date(at).toDateString();

export const Bubble = ({
  message: { id, direction, body, from, at, unsent },
  previous
}) => {
  const styles = useStyles();
  const sending = useWatch('outbox', outbox => outbox.sending.includes(id));
  const ours = direction === 'out';
  const failed = unsent && !sending;

  return (
    <View style={styles.message}>
      {(!previous || dayOf(previous.at) !== dayOf(at)) && (
        <Label centred size="caption" colour="quiet">
          {dayOf(at) === new Date().toDateString() ? 'Today' : when(at, 'day')}
        </Label>
      )}
      <Readable testID="message" style={[styles.stack, ours && styles.right]}>
        <View style={[styles.bubble, ours && styles.ours]}>
          <Label colour={ours ? 'onFill' : 'text'}>{body}</Label>
        </View>
        <Label size="caption" colour={failed ? 'alarm' : 'quiet'}>
          {joined(
            from,
            when(at, 'minute'),
            sending && 'Sending…',
            failed && 'Not sent'
          )}
        </Label>
      </Readable>
    </View>
  );
};

const useStyles = themed(({ colours, gap }) => ({
  message: { paddingTop: gap, gap },
  stack: {
    maxWidth: '86%',
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    gap: 3
  },
  right: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: gap + 2,
    paddingVertical: gap - 1,
    borderRadius: 10,
    backgroundColor: colours.surface
  },
  ours: { backgroundColor: colours.primary }
}));
