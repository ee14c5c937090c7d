import { View } from 'react-native';

import { ActionButton } from './ActionButton.jsx';
import { themed } from './theme.js';

/** Buttons side by side, which wrap when their words need the room. */
export const ButtonRow = ({ buttons }) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {buttons.map(
        (button, place) =>
          button && (
            <ActionButton key={place} {...button} style={styles.button} />
          )
      )}
    </View>
  );
};

const useStyles = themed(({ gap }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' }
}));
