import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Overlays } from './src/components/Overlays.jsx';
import { Announcer } from './src/screens/shell/Announcer.jsx';
import { CrashScreen } from './src/screens/shell/CrashScreen.jsx';
import { Look } from './src/screens/shell/Look.jsx';
import { Notices } from './src/screens/shell/Notices.jsx';
import { OnAirBar } from './src/screens/shell/PttBar.jsx';
import { Routes } from './src/screens/shell/Routes.jsx';
import { RadioContext } from './src/screens/useRadio.js';

/** The screens of one `radio`. `routes` opens them somewhere else than usual. */
export const App = ({ radio, routes }) => (
  <RadioContext value={radio}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Look>
          <Announcer>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={() => radio.ptt.forceUnkey('crash')}
            >
              <Overlays above={<OnAirBar />}>
                <Routes routes={routes} />
                <Notices />
              </Overlays>
            </ErrorBoundary>
          </Announcer>
        </Look>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </RadioContext>
);
