import { isLive } from '@fullquiet/engine';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';

import { Prompts } from './Prompts.jsx';
import { useTheme } from '../../components/theme.js';
import * as screens from '../index.js';
import { useRadio } from '../useRadio.js';

const Stack = createNativeStackNavigator();

const ROUTES = {
  Accounts: screens.AccountsScreen,
  Paste: screens.PasteScreen,
  Wizard: screens.WizardScreen,
  Station: screens.StationScreen,
  Heard: screens.HeardScreen,
  Macros: screens.MacrosScreen,
  Macro: screens.MacroScreen,
  Lists: screens.ListsScreen,
  Settings: screens.AppSettingsScreen,
  Hardware: screens.HardwareScreen,
  Log: screens.LogScreen
};

// On iOS a thumb that drifts on PTT would otherwise start the back swipe.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const NO_PAGE_TITLES = { enabled: false };

// A call outlives the screens, and they come back to it.
const usualRoutes = ({ stores, accounts }) => {
  const { connectOnOpen, selectedAccountId } = stores.settings.getState();
  const isCalling = connectOnOpen || isLive(stores.call.getState().callState);
  const names =
    isCalling && accounts.find(selectedAccountId)
      ? ['Accounts', 'Station']
      : ['Accounts'];
  return names.map(name => ({ name }));
};

export const Routes = ({ routes }) => {
  const radio = useRadio();
  const { dark, colours } = useTheme();
  const [initialState] = useState(() => ({
    routes: routes ?? usualRoutes(radio)
  }));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colours.page }
    }),
    [dark, colours]
  );

  useEffect(() => {
    radio.call.connectOnOpen();
  }, [radio]);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={NO_PAGE_TITLES}
    >
      <Stack.Navigator screenOptions={OPTIONS}>
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Prompts />
    </NavigationContainer>
  );
};
