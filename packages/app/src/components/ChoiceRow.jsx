import { View } from 'react-native';

import { Caption } from './Caption.jsx';
import { Dropdown } from './Dropdown.jsx';
import { Segments } from './Segments.jsx';
import { themed } from './theme.js';

/** A caption and its choice, which drops below it if `stacked` or short of room. */
export const ChoiceRow = ({ title, detail, dropdown, stacked, ...choice }) => {
  const styles = useStyles();
  const Choice = dropdown ? Dropdown : Segments;
  return (
    <View style={[styles.row, !stacked && styles.beside]}>
      <Caption
        title={title}
        detail={detail}
        style={stacked ? styles.above : styles.caption}
      />
      <Choice label={title} {...choice} />
    </View>
  );
};

const useStyles = themed(({ colours, gap }) => ({
  row: {
    paddingVertical: gap,
    gap,
    borderBottomWidth: 1,
    borderBottomColor: colours.line
  },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  above: { flexBasis: 'auto' },
  caption: { flexBasis: 150 }
}));
