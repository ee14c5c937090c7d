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
    fontFamily: FONTS.regular,
    fontSize: compact ? small : usual
  })),
  strong: { fontFamily: FONTS.medium },
  centred: { textAlign: 'center' }
}));
