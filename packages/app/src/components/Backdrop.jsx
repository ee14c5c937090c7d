import { StyleSheet, View } from 'react-native';

/** The dimmed page behind a dialog or menu. Touch only: each has a Cancel too. */
export const Backdrop = ({ onPress }) => (
  <View
    style={styles.backdrop}
    onStartShouldSetResponder={() => true}
    onResponderRelease={onPress}
  />
);

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000080' }
});
