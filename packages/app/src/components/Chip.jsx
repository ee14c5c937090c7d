import { Control } from './Control.jsx';
import { Label } from './Label.jsx';
import { themed } from './theme.js';

export const Chip = ({ title, ...props }) => (
  <Control label={title} {...props} style={useStyles().chip}>
    <Label size="note">{title}</Label>
  </Control>
);

const useStyles = themed(({ colours, target }) => ({
  chip: {
    minHeight: target,
    paddingHorizontal: 16,
    borderRadius: target / 2,
    justifyContent: 'center',
    backgroundColor: colours.surface
  }
}));
