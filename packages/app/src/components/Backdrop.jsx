import { StyleSheet, View } from 'react-native';

import { useStrayTap } from './useStrayTap.js';

/** The dimmed page behind a dialog or menu. Touch only: each has a Cancel too. */
export const Backdrop = ({ onPress }) => {
  const isStray = useStrayTap();
  return (
    <View
      style={styles.backdrop}
      onStartShouldSetResponder={() => true}
      onResponderRelease={event => isStray(event) || onPress()}
    />
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000080' }
});
