import { memo } from 'react';
import { View } from 'react-native';

import { Control } from './Control.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed } from './theme.js';

const ROWS = ['123A', '456B', '789C', '*0#D'];
const SPOKEN = { '*': 'Star', '#': 'Hash' };

/** The sixteen DTMF keys. */
export const KeyGrid = memo(({ onKey }) => {
  const styles = useStyles();
  return ROWS.map(row => (
    <View key={row} style={styles.row}>
      {[...row].map((key, column) => (
        <Control
          key={key}
          label={SPOKEN[key] ?? key}
          testID={`key-${key}`}
          onPress={() => onKey(key)}
          style={styles.key}
        >
          <Label size="key" colour={column === 3 ? 'link' : 'text'}>
            {key}
          </Label>
        </Control>
      ))}
    </View>
  ));
});

const useStyles = themed(({ target }) => ({
  row: { flexGrow: 1, flexDirection: 'row', minHeight: target },
  key: {
    flex: 1,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center'
  }
}));
