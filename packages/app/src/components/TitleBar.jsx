import { View } from 'react-native';

import { Label } from './Label.jsx';
import { RoundButton } from './RoundButton.jsx';
import { themed } from './theme.js';

export const TitleBar = ({ title, onBack, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && (
        <RoundButton
          icon="chevron-left"
          fill={null}
          label="Back"
          testID="back"
          onPress={onBack}
        />
      )}
      <View style={styles.rest}>
        {title && (
          <Label
            strong
            role="heading"
            size="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Label>
        )}
        {children}
      </View>
    </View>
  );
};

const useStyles = themed(({ gutter, compact, layout }) => ({
  bar: {
    minHeight: { portrait: 68, landscape: 56, compact: 42 }[layout],
    paddingLeft: gutter,
    paddingRight: compact ? 4 : 16,
    flexDirection: 'row',
    alignItems: 'center'
  },
  withBack: { paddingLeft: compact ? 0 : 6 },
  rest: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: compact ? 4 : 10
  },
  title: { flex: 1 }
}));
