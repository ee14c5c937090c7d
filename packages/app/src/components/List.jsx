import { FlashList } from '@shopify/flash-list';

import { themed } from './theme.js';

const byId = item => String(item.id);

// Left on, rows that arrive at the top would stay out of sight above it.
const FROM_THE_TOP = { disabled: true };

export const List = props => (
  <FlashList
    keyExtractor={byId}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={FROM_THE_TOP}
    contentContainerStyle={useStyles().content}
    {...props}
  />
);

const useStyles = themed(({ gutter, gap }) => ({
  content: { paddingHorizontal: gutter, paddingBottom: gap }
}));
