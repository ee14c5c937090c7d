import { View } from 'react-native';

import { useFocusRing } from './useFocusRing.js';

/** Text that a D-pad can stop on, which is its only way to scroll to it. */
export const Readable = ({ style, ...props }) => {
  const [ring, focusProps] = useFocusRing(true);
  return (
    <View
      accessible
      tabIndex={0}
      {...focusProps}
      {...props}
      style={[style, ring]}
    />
  );
};
