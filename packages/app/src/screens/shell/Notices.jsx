import { useContext, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { PopUp } from '../../components/PopUp.jsx';
import { AnnounceContext } from '../../components/announcements.js';
import { useTheme } from '../../components/theme.js';
import { useRadio } from '../useRadio.js';

const KINDS = {
  notice: ({ props, hide, isVisible }) =>
    isVisible && <PopUp {...props} onPress={hide} />
};

/** Pop-ups. They come at the top, the one place where PTT is in no layout. */
export const Notices = () => {
  const { attention } = useRadio().stores;
  const announce = useContext(AnnounceContext);
  const { top } = useSafeAreaInsets();
  const { gap } = useTheme();

  useEffect(
    () =>
      attention.subscribe(
        ({ notice }) => notice,
        notice => {
          Toast.show({
            props: notice,
            visibilityTime: notice.text ? 6000 : 3000
          });
          announce([notice.title, notice.text].filter(Boolean).join('. '));
        }
      ),
    [attention, announce]
  );

  return <Toast type="notice" config={KINDS} topOffset={top + gap - 2} />;
};
