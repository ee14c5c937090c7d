import { View } from 'react-native';

import { Disc } from './Disc.jsx';
import { Label } from './Label.jsx';
import { themed, useTheme } from './theme.js';

export const EmptyState = ({ icon, title, text }) => {
  const { layout } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon && layout === 'portrait' && (
        <Disc size={96} icon={icon} colour="link" style={styles.emblem} />
      )}
      <Label strong centred size={icon ? 'title' : 'body'}>
        {title}
      </Label>
      <Label centred size="note" colour="quiet" style={styles.text}>
        {text}
      </Label>
    </View>
  );
};

const useStyles = themed(({ gutter, compact }) => ({
  empty: {
    flexGrow: 1,
    paddingVertical: gutter,
    alignItems: 'center',
    justifyContent: 'center',
    gap: compact ? 4 : 8
  },
  emblem: { marginBottom: 12 },
  text: { maxWidth: 320 }
}));
