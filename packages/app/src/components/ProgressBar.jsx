import { View } from 'react-native';

import { themed } from './theme.js';

export const ProgressBar = ({ label, fraction }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = themed(({ colours }) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colours.line },
  done: { height: 4, borderRadius: 2, backgroundColor: colours.link }
}));
