import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PttBar } from './PttBar.jsx';
import { TitleBar } from '../../components/TitleBar.jsx';
import { themed } from '../../components/theme.js';
import { useWatch } from '../useRadio.js';

const SlimPtt = () => {
  const connected = useWatch('call', call => call.callState === 'connected');
  const inFront = useIsFocused();
  const styles = useStyles();
  return connected && inFront && <PttBar style={styles.bar} />;
};

/**
 * What every screen has: a title bar (`top` goes in it), room for the keyboard
 * and the notches, and the slim PTT bar unless the screen has its `ownPtt`.
 */
export const Page = ({
  title,
  top,
  onBack,
  topless,
  ownPtt,
  tabs,
  children
}) => {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.page}>
        <View style={styles.fill}>
          {!topless && (
            <TitleBar
              title={title}
              onBack={onBack === undefined ? navigation.goBack : onBack}
            >
              {top}
            </TitleBar>
          )}
          <View style={styles.fill}>{children}</View>
          {!ownPtt && <SlimPtt />}
        </View>
        {tabs}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const useStyles = themed(({ wide, gutter, layout }) => ({
  fill: { flex: 1 },
  page: { flex: 1, flexDirection: wide ? 'row' : 'column' },
  bar: {
    marginHorizontal: gutter,
    marginTop: 4,
    marginBottom: layout === 'portrait' ? 10 : 4
  }
}));
