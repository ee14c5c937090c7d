import { View } from 'react-native';

import { Control } from './Control.jsx';
import { Disc } from './Disc.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed, useTheme } from './theme.js';

const DOTS = { good: 'good', bad: 'warning' };

/** A passing notice, small enough to stay clear of the PTT button. */
export const PopUp = ({ title, text, mood, onPress }) => {
  const { compact } = useTheme();
  const styles = useStyles();
  const words = {
    colour: 'onFill',
    size: 'note',
    numberOfLines: 2,
    maxFontSizeMultiplier: compact ? 1.15 : 1.5
  };
  return (
    <View style={styles.place}>
      <Control
        tabIndex={-1}
        accessible={false}
        focusable={false}
        testID="pop-up"
        onPress={onPress}
        style={styles.popUp}
      >
        <Disc size={9} fill={DOTS[mood] ?? 'idle'} />
        <View style={styles.words}>
          <Label strong {...words}>
            {title}
          </Label>
          {Boolean(text) && <Label {...words}>{text}</Label>}
        </View>
      </Control>
    </View>
  );
};

const useStyles = themed(({ colours, gutter, gap, layout, target }) => ({
  place: {
    width: '100%',
    paddingHorizontal: gutter - 4,
    pointerEvents: 'box-none'
  },
  popUp: {
    maxWidth: layout === 'landscape' ? '45%' : '100%',
    minHeight: target + 6,
    paddingHorizontal: gap + 4,
    paddingVertical: gap - 2,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    backgroundColor: colours.popUp
  },
  words: { flex: 1, gap: 2 }
}));
