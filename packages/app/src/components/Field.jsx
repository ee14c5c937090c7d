import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Label } from './Label.jsx';
import { Remark } from './Remark.jsx';
import { RoundButton } from './RoundButton.jsx';
import { FONTS, RADIUS, themed, useTheme } from './theme.js';
import { useFocusRing } from './useFocusRing.js';

/**
 * A text field with its label above, and its error and hint below. `bare`
 * leaves the label to screen readers; `beside` sits at the end of the box.
 */
export const Field = ({
  label,
  hint,
  error,
  warning,
  secret,
  bare,
  beside,
  ...props
}) => {
  const { colours } = useTheme();
  const styles = useStyles();
  const [ring, focusProps] = useFocusRing();
  const [revealed, setRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!bare && (
        <Label strong size="caption">
          {label}
        </Label>
      )}
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colours.quiet}
          {...focusProps}
          {...props}
          style={[
            styles.box,
            props.multiline && styles.tall,
            ring,
            error && styles.wrong
          ]}
        />
        {secret && (
          <RoundButton
            icon={revealed ? 'eye-off' : 'eye'}
            label={revealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {beside}
      </View>
      <Remark kind="error" text={error} testID="field-error" />
      <Remark kind="warning" text={warning} />
      {hint && (
        <Label size="note" colour="quiet">
          {hint}
        </Label>
      )}
    </View>
  );
};

const useStyles = themed(({ colours, target, compact, layout }) => ({
  field: { gap: compact ? 4 : 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: compact ? 4 : 8 },
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    paddingHorizontal: compact ? 8 : 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: RADIUS,
    color: colours.text,
    fontFamily: FONTS.regular,
    fontSize: compact ? 14 : 16
  },
  tall: {
    height: layout === 'portrait' ? 180 : 84,
    paddingVertical: 10,
    textAlignVertical: 'top'
  },
  wrong: { borderColor: colours.alarm, outlineColor: colours.alarm }
}));
