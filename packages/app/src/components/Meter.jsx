import { memo } from 'react';
import { View } from 'react-native';

import { themed } from './theme.js';

const SEGMENTS = [...Array(24).keys()];
const FIRST_HOT = 22;

const Bars = memo(({ lit }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter} testID="meter">
      {SEGMENTS.map(place => (
        <View
          key={place}
          style={[
            styles.segment,
            place < lit && (place < FIRST_HOT ? styles.lit : styles.hot)
          ]}
        />
      ))}
    </View>
  );
});

/** An audio level, from 0 to 1. */
export const Meter = ({ level }) => (
  <Bars lit={Math.round(level * SEGMENTS.length)} />
);

const useStyles = themed(({ colours, compact }) => ({
  meter: { flexDirection: 'row', gap: compact ? 2 : 3 },
  segment: {
    flex: 1,
    height: compact ? 7 : 10,
    borderRadius: 2,
    backgroundColor: colours.line
  },
  lit: { backgroundColor: colours.good },
  hot: { backgroundColor: colours.warning }
}));
