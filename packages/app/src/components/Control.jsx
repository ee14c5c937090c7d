import { Pressable, StyleSheet } from 'react-native';

import { useFocusRing } from './useFocusRing.js';
import { useStrayTap } from './useStrayTap.js';

/** What all that can be pressed is made of: a role, a name, a visible focus. */
export const Control = ({
  label,
  role = 'button',
  filled,
  style,
  onPress,
  ...props
}) => {
  const [ring, focusProps] = useFocusRing(filled);
  const isStray = useStrayTap();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...focusProps}
      {...props}
      onPress={event => isStray(event) || onPress(event)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
        ring
      ]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
});
