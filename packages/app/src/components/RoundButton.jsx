import { Control } from './Control.jsx';
import { Glyph } from './Glyph.jsx';
import { themed } from './theme.js';

/** `fill` is surface, primary, or null for a bare icon. */
export const RoundButton = ({ icon, colour, fill = 'surface', ...props }) => {
  const styles = useStyles();
  const filled = fill === 'primary';
  return (
    <Control filled={filled} {...props} style={[styles.round, styles[fill]]}>
      <Glyph name={icon} colour={filled ? 'onFill' : colour} />
    </Control>
  );
};

const useStyles = themed(({ colours, target }) => ({
  round: {
    width: target,
    height: target,
    borderRadius: target / 2,
    alignItems: 'center',
    justifyContent: 'center'
  },
  surface: { backgroundColor: colours.surface },
  primary: { backgroundColor: colours.primary }
}));
