import { View } from 'react-native';

import { Banner } from '../../components/Banner.jsx';
import { themed } from '../../components/theme.js';
import { useRadio, useWatch } from '../useRadio.js';

const PROBLEMS = {
  damaged: key => ({
    title: `Some saved ${key} were damaged`,
    text: 'What could be read is here, and a copy of the damaged data is kept.',
    action: ['OK', 'dismiss']
  }),
  newer: key => ({
    title: `Your ${key} need a newer Fullquiet`,
    text: 'They are kept untouched, so changes to them are not saved. Update the app to use them.'
  }),
  unreadable: key => ({
    title: `Your ${key} could not be read`,
    text: 'They are kept untouched, so changes to them are not saved.',
    action: ['Try again', 'retry']
  }),
  unsaved: key => ({
    title: `Your ${key} were not saved`,
    text: 'The phone’s storage could not be written. Free some space.',
    action: ['Try again', 'retry']
  })
};

export const StorageBanners = () => {
  const { storage } = useRadio();
  const problems = Object.entries(useWatch('storage', state => state.problems));
  const styles = useStyles();
  if (!problems.length) return null;

  return (
    <View style={styles.banners}>
      {problems.map(([key, problem]) => {
        const { action: [title, method] = [], ...words } =
          PROBLEMS[problem](key);
        return (
          <Banner
            key={key}
            {...words}
            testID="storage-problem"
            action={title && { title, onPress: () => storage[method](key) }}
          />
        );
      })}
    </View>
  );
};

const useStyles = themed(({ gap }) => ({
  banners: { gap, paddingBottom: gap }
}));
