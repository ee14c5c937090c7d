import { View } from 'react-native';

import { ActionButton } from './ActionButton.jsx';
import { Label } from './Label.jsx';
import { themed } from './theme.js';

/** The small title of a section, with perhaps an `action` at its end. */
export const Heading = ({ title, action }) => {
  const styles = useStyles();
  return (
    <View style={[styles.heading, !action && styles.alone]}>
      <Label
        strong
        role="heading"
        size="caption"
        colour="quiet"
        style={styles.title}
      >
        {title}
      </Label>
      {action && <ActionButton kind="link" {...action} />}
    </View>
  );
};

const useStyles = themed(({ compact }) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  alone: { paddingTop: compact ? 10 : 18, paddingBottom: compact ? 2 : 6 },
  title: { flexGrow: 1, flexShrink: 1 }
}));
