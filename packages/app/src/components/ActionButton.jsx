import { Control } from './Control.jsx';
import { Glyph } from './Glyph.jsx';
import { Label } from './Label.jsx';
import { RADIUS, themed } from './theme.js';

const INKS = {
  primary: 'onFill',
  danger: 'onFill',
  plain: 'text',
  outline: 'link',
  link: 'link'
};

export const ActionButton = ({
  title,
  icon,
  kind = 'primary',
  style,
  ...props
}) => {
  const styles = useStyles();
  const ink = INKS[kind];
  return (
    <Control
      label={title}
      filled={ink === 'onFill'}
      {...props}
      style={[styles.button, styles[kind], style]}
    >
      {icon && <Glyph name={icon} size={17} colour={ink} />}
      <Label
        strong
        centred
        size="note"
        colour={ink}
        maxFontSizeMultiplier={kind === 'link' ? 1.4 : undefined}
        style={styles.title}
      >
        {title}
      </Label>
    </Control>
  );
};

const useStyles = themed(({ colours, target, compact }) => ({
  button: {
    minHeight: target,
    minWidth: target,
    paddingHorizontal: compact ? 8 : 14,
    paddingVertical: 4,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8
  },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colours.primary },
  danger: { backgroundColor: colours.danger },
  plain: { borderWidth: 1, borderColor: colours.line },
  outline: { borderWidth: 1, borderColor: colours.line },
  link: { paddingHorizontal: 6 }
}));
