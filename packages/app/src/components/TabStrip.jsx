import { View } from 'react-native';

import { Control } from './Control.jsx';
import { Disc } from './Disc.jsx';
import { Glyph } from './Glyph.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed, useTheme } from './theme.js';

/** `tabs` are `{ name, title, icon, marked }`. Along the bottom, or the side. */
export const TabStrip = ({ tabs, current, onSelect }) => {
  const { compact } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map(({ name, title, icon, marked }) => {
        const selected = name === current;
        const colour = selected ? 'link' : 'text';
        return (
          <Control
            key={name}
            role="tab"
            aria-selected={selected}
            label={marked ? `${title}, unread` : title}
            testID={`tab-${name}`}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, selected && styles.selected]}>
              <Glyph name={icon} colour={colour} />
              {marked && <Disc size={9} fill="alarm" style={styles.mark} />}
            </View>
            {!compact && (
              <Label
                size="caption"
                colour={selected ? 'link' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </Label>
            )}
          </Control>
        );
      })}
    </View>
  );
};

const useStyles = themed(({ colours, wide, compact, target }) => ({
  strip: {
    borderColor: colours.line,
    ...(wide
      ? { width: compact ? 42 : 78, borderLeftWidth: 1 }
      : { flexDirection: 'row', borderTopWidth: 1 })
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: compact || wide ? target : 58,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2
  },
  icon: {
    width: compact ? 32 : 48,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center'
  },
  selected: { backgroundColor: colours.primaryWash },
  mark: { position: 'absolute', top: 1, right: compact ? 2 : 9 }
}));
