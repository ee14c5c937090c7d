import { useState } from 'react';
import { View } from 'react-native';
import SelectDropdown from 'react-native-select-dropdown';

import { Glyph } from './Glyph.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed, useTheme } from './theme.js';

/** A choice among `options`, each `{ value, title }`. */
export const Dropdown = ({ label, options, value, onChange, testID }) => {
  const { focusRing } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(null);
  const chosen = options.find(option => option.value === value);

  // The library moves these props onto a touchable of its own.
  const line = ({ id, title, icon, style, ...props }) => (
    <View
      accessibilityRole="button"
      {...props}
      onFocus={event => event.target === event.currentTarget && setFocused(id)}
      onBlur={() => setFocused(null)}
      style={[styles.line, style, focused === id && focusRing]}
    >
      <Label style={styles.title}>{title}</Label>
      {icon && <Glyph name={icon} size={18} />}
    </View>
  );

  return (
    <SelectDropdown
      data={options}
      onSelect={option => onChange(option.value)}
      disableAutoScroll
      statusBarTranslucent
      dropdownStyle={styles.list}
      renderButton={() =>
        line({
          id: 'button',
          testID,
          title: chosen.title,
          icon: 'chevron-down',
          style: styles.button,
          accessibilityLabel: `${label}: ${chosen.title}`
        })
      }
      renderItem={option =>
        line({
          id: option.value,
          testID: `${testID}-${option.value}`,
          title: option.title,
          icon: option === chosen && 'check',
          accessibilityLabel: option.title
        })
      }
    />
  );
};

const useStyles = themed(({ colours, target }) => ({
  line: {
    minHeight: target,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8
  },
  button: {
    minWidth: 136,
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: RADIUS
  },
  title: { flexGrow: 1, flexShrink: 1 },
  list: { borderRadius: RADIUS, backgroundColor: colours.surface }
}));
