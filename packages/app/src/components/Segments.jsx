import { View } from 'react-native';

import { Control } from './Control.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed } from './theme.js';

/** A choice among a few `options`, all in view. */
export const Segments = ({ label, options, value, onChange, testID }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Control
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={chosen}
            filled={chosen}
            testID={`${testID}-${option.value}`}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Label size="note" colour={chosen ? 'onFill' : 'text'}>
              {option.title}
            </Label>
          </Control>
        );
      })}
    </View>
  );
};

const useStyles = themed(({ colours, target, compact }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: compact ? 1 : 0,
    flexShrink: 1,
    borderRadius: RADIUS,
    backgroundColor: colours.surface
  },
  segment: {
    flexGrow: 1,
    minHeight: target,
    minWidth: target,
    paddingHorizontal: compact ? 2 : 12,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center'
  },
  chosen: { backgroundColor: colours.primary }
}));
