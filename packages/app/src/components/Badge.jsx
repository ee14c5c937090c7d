import { View } from 'react-native';

import { Label } from './Label.jsx';
import { RADIUS, themed } from './theme.js';

export const Badge = ({ text }) => (
  <View style={useStyles().badge}>
    <Label strong size="caption" colour="link" maxFontSizeMultiplier={1.3}>
      {text}
    </Label>
  </View>
);

const useStyles = themed(({ colours, compact }) => ({
  badge: {
    paddingHorizontal: compact ? 4 : 8,
    paddingVertical: 3,
    borderRadius: RADIUS,
    backgroundColor: colours.primaryWash
  }
}));
