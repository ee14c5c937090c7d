import { StyleSheet, View } from 'react-native';

import { Glyph } from './Glyph.jsx';
import { useTheme } from './theme.js';

/** A filled circle: a status dot, or with `icon` an emblem. */
export const Disc = ({ size = 40, fill = 'surface', icon, colour, style }) => {
  const { colours } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colours[fill]
  };
  return (
    <View style={[styles.disc, shape, style]}>
      {icon && (
        <Glyph
          name={icon}
          size={Math.round(size * 0.45)}
          colour={fill === 'primary' ? 'onFill' : colour}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' }
});
