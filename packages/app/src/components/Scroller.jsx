import { ScrollView, View } from 'react-native';

import { themed, useTheme } from './theme.js';

/**
 * A page's scrolling body. Its `footer` stays in view in portrait; elsewhere it
 * scrolls too, or with a keyboard open it would leave no room for the field.
 */
export const Scroller = ({ footer, spaced, children }) => {
  const pinned = useTheme().layout === 'portrait';
  const styles = useStyles();
  const foot = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.body, spaced && styles.spaced]}>{children}</View>
        {!pinned && foot}
      </ScrollView>
      {pinned && foot}
    </>
  );
};

const useStyles = themed(({ gutter, gap, layout }) => ({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: gutter, paddingBottom: gap },
  spaced:
    layout === 'portrait'
      ? { paddingTop: 20, gap: 20 }
      : { paddingTop: gap, gap },
  footer: {
    paddingHorizontal: gutter,
    paddingTop: gap - 2,
    paddingBottom: layout === 'portrait' ? 16 : gap,
    gap
  }
}));
