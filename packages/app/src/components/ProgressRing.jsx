import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from './theme.js';

const STROKE = 5;

/** A ring that fills in red, clockwise from the top. */
export const ProgressRing = ({ size, fraction }) => {
  const { colours } = useTheme();
  const r = (size - STROKE) / 2;
  const around = 2 * Math.PI * r;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r,
    strokeWidth: STROKE,
    fill: 'none'
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colours.line} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colours.alarm}
            strokeLinecap="round"
            strokeDasharray={[around * fraction, around]}
          />
        )}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }]
  }
});
