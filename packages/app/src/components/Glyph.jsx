import Feather from '@expo/vector-icons/Feather';

import { useTheme } from './theme.js';

/** An icon. It never speaks for itself: the control around it has the name. */
export const Glyph = ({ name, size, colour = 'text' }) => {
  const { colours, compact } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size ?? (compact ? 18 : 20)}
      color={colours[colour]}
    />
  );
};
