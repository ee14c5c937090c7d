import { StyleSheet, View } from 'react-native';

import { Glyph } from './Glyph.jsx';
import { Label } from './Label.jsx';
import { useAnnouncement } from './announcements.js';

const KINDS = {
  error: { icon: 'alert-circle', colour: 'alarm' },
  warning: { icon: 'alert-triangle', colour: 'text' },
  info: { icon: 'info', colour: 'quiet' },
  done: { icon: 'check-circle', colour: 'text' }
};

/** A line with an icon, beside the thing that it is about. */
export const Remark = ({ kind = 'info', text, testID }) => {
  const { icon, colour } = KINDS[kind];
  useAnnouncement(['error', 'done'].includes(kind) && text);
  if (!text) return null;
  return (
    <View style={styles.remark}>
      <View style={styles.icon}>
        <Glyph name={icon} size={15} colour={colour} />
      </View>
      <Label size="note" colour={colour} style={styles.text} testID={testID}>
        {text}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flex: 1 }
});
