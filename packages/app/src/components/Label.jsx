import mapValues from 'lodash/mapValues.js';
import { Text } from 'react-native';

import { FONTS, themed } from './theme.js';

// Points: [usual, compact]
const SIZES = {
  caption: [12, 12],
  note: [14, 13],
  body: [16, 14],
  title: [20, 16],
  display: [24, 18],
  key: [28, 22]
};

// As on Android, text that is large already grows less.
const LARGEST_SCALE = { title: 1.6, display: 1.4, key: 1.3 };

export const Label = ({
  size = 'body',
  colour = 'text',
  strong,
  centred,
  style,
  ...props
}) => {
  const styles = useStyles();
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[size]}
      {...props}
      style={[
        styles[size],
        inks[colour],
        strong && styles.strong,
        centred && styles.centred,
        style
      ]}
    />
  );
};

const useInks = themed(({ colours }) =>
  mapValues(colours, color => ({ color }))
);

const useStyles = themed(({ compact }) => ({
  ...mapValues(SIZES, ([usual, small]) => ({
    minWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: compact ? small : usual
  })),
  strong: { fontFamily: FONTS.medium },
  centred: { textAlign: 'center' }
}));
