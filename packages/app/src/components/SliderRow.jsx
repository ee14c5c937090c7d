import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp.js';
import { View } from 'react-native';

import { Caption } from './Caption.jsx';
import { Label } from './Label.jsx';
import { RoundButton } from './RoundButton.jsx';
import { themed, useTheme } from './theme.js';

/** A slider between two buttons, which do its job for a D-pad or screen reader. */
export const SliderRow = ({
  title,
  detail,
  value,
  min,
  max,
  step,
  format,
  onChange,
  testID
}) => {
  const { colours } = useTheme();
  const styles = useStyles();

  const nudge = (icon, verb, by) => (
    <RoundButton
      icon={icon}
      label={`${verb} ${title.toLowerCase()}, now ${format(value)}`}
      testID={`${testID}-${icon}`}
      onPress={() => onChange(clamp(value + by, min, max))}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Caption title={title} detail={detail} />
        <Label strong testID={testID}>
          {format(value)}
        </Label>
      </View>
      <View style={styles.line}>
        {nudge('minus', 'Lower', -step)}
        <View aria-hidden style={styles.track}>
          <Slider
            focusable={false}
            // It draws a value of 0 at its left end, whatever the range.
            value={value - min}
            maximumValue={max - min}
            step={step}
            onValueChange={above => onChange(min + above)}
            minimumTrackTintColor={colours.link}
            maximumTrackTintColor={colours.line}
            thumbTintColor={colours.link}
            style={styles.slider}
          />
        </View>
        {nudge('plus', 'Raise', step)}
      </View>
    </View>
  );
};

const useStyles = themed(({ colours, gap, target }) => ({
  row: {
    paddingVertical: gap,
    gap: 4,
    borderBottomWidth: 1,
    borderBottomColor: colours.line
  },
  line: { flexDirection: 'row', alignItems: 'center', gap },
  track: { flex: 1 },
  slider: { height: target }
}));
