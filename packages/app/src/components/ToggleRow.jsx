import { View } from 'react-native';

import { Disc } from './Disc.jsx';
import { Row } from './Row.jsx';
import { themed } from './theme.js';

/** The whole row is the switch: one target for a thumb, one stop for a D-pad. */
export const ToggleRow = ({ value, onChange, ...row }) => {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      mark={
        <View style={[styles.track, value && styles.on]}>
          <Disc size={20} fill="onFill" />
        </View>
      }
      {...row}
    />
  );
};

const useStyles = themed(({ colours }) => ({
  track: {
    width: 42,
    padding: 2,
    borderRadius: 12,
    backgroundColor: colours.edge
  },
  on: { alignItems: 'flex-end', backgroundColor: colours.primary }
}));
