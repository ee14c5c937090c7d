import { View } from 'react-native';

import { Caption } from './Caption.jsx';
import { Dropdown } from './Dropdown.jsx';
import { Segments } from './Segments.jsx';
import { themed } from './theme.js';

/** A caption and its choice, which drops below it when room is short. */
export const ChoiceRow = ({ title, detail, dropdown, ...choice }) => {
  const styles = useStyles();
  const Choice = dropdown ? Dropdown : Segments;
  return (
    <View style={styles.row}>
      <Caption title={title} detail={detail} style={styles.caption} />
      <Choice label={title} {...choice} />
    </View>
  );
};

const useStyles = themed(({ colours, gap }) => ({
  row: {
    paddingVertical: gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap,
    borderBottomWidth: 1,
    borderBottomColor: colours.line
  },
  caption: { flexBasis: 150 }
}));
