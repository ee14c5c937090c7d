import { isLive } from '@fullquiet/engine';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dimensions, KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PttBar } from './PttBar.jsx';
import { TitleBar } from '../../components/TitleBar.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { useAfterFrame } from '../../components/useAfterFrame.js';
import { useWatch } from '../useRadio.js';

// Nothing but a keyboard takes this much of the window.
const LEFT_BY_A_KEYBOARD = 0.75;

const SlimPtt = ({ onlyKeyed }) => {
  const wanted = useWatch('call', call =>
    onlyKeyed ? call.tx : isLive(call.callState)
  );
  const inFront = useIsFocused();
  const styles = useStyles();
  return wanted && inFront && <PttBar style={styles.bar} />;
};

/**
 * What every screen has: a title bar (`top` goes in it), room for the notches,
 * and the slim PTT bar unless the screen has its `ownPtt`. They give way to an
 * open keyboard, which would otherwise leave a small screen no room for a field.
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
  const { layout } = useTheme();
  const styles = useStyles();
  // The title bar is drawn first, so that the tap that led here has its answer.
  const isDue = useAfterFrame(true, false);
  const [typing, setTyping] = useState(false);
  const hasTitleBar = !topless && (layout === 'portrait' || !typing);

  const measure = ({
    nativeEvent: {
      layout: { height }
    }
  }) =>
    setTyping(
      height > 0 &&
        height < Dimensions.get('window').height * LEFT_BY_A_KEYBOARD
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.page} onLayout={measure}>
        <View style={styles.fill}>
          {hasTitleBar && (
            <TitleBar
              title={title}
              onBack={onBack === undefined ? navigation.goBack : onBack}
            >
              {top}
            </TitleBar>
          )}
          <View style={styles.fill}>{isDue && children}</View>
          {!ownPtt && <SlimPtt onlyKeyed={typing} />}
        </View>
        {isDue && !typing && tabs}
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
