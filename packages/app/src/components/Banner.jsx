import { View } from 'react-native';

import { ActionButton } from './ActionButton.jsx';
import { Glyph } from './Glyph.jsx';
import { Label } from './Label.jsx';
import { Readable } from './Readable.jsx';
import { useAnnouncement } from './announcements.js';
import { RADIUS, themed, useTheme } from './theme.js';

/** Something that has gone wrong (`grave`) or needs patience, and what to do. */
export const Banner = ({
  icon = 'alert-circle',
  title,
  text,
  small,
  grave,
  action,
  testID
}) => {
  const { compact } = useTheme();
  const styles = useStyles();
  const colour = grave ? 'alarm' : 'text';
  useAnnouncement(`${title}. ${text}`);
  return (
    <View style={[styles.banner, grave && styles.grave]} testID={testID}>
      {!compact && <Glyph name={icon} colour={colour} />}
      <View style={styles.column}>
        <Readable style={styles.words}>
          <Label strong size="note" colour={colour}>
            {title}
          </Label>
          <Label size="note">{text}</Label>
          {Boolean(small) && <Label size="caption">{small}</Label>}
        </Readable>
        {action && (
          <ActionButton kind="link" {...action} style={styles.action} />
        )}
      </View>
    </View>
  );
};

const useStyles = themed(({ colours, compact }) => ({
  banner: {
    padding: compact ? 6 : 12,
    borderRadius: RADIUS,
    flexDirection: 'row',
    gap: 12,
    backgroundColor: colours.warningWash
  },
  grave: { backgroundColor: colours.dangerWash },
  column: { flex: 1 },
  words: { gap: 3 },
  action: { alignSelf: 'flex-start', marginLeft: -6, marginBottom: -6 }
}));
