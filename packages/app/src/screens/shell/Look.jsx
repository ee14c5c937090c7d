import Feather from '@expo/vector-icons/Feather';
import { Roboto_500Medium as medium } from '@expo-google-fonts/roboto/500Medium';
import { RobotoFlex_400Regular as regular } from '@expo-google-fonts/roboto-flex/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { View, useColorScheme, useWindowDimensions } from 'react-native';

import {
  FONTS,
  ThemeContext,
  buildTheme,
  layoutFor
} from '../../components/theme.js';
import { useRadio, useSetting, useWatch } from '../useRadio.js';

// Roboto Flex is published in one weight; Roboto's medium is its match.
const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.medium]: medium,
  ...Feather.font
};

const ORIENTATIONS = ['portrait', 'landscape'];

const useLayout = window => {
  const { lockOrientation, ptt } = useRadio();
  const lock = useSetting('layoutLock');
  const layout = lock === 'auto' ? layoutFor(window) : lock;
  const sideways = window.width > window.height;

  useEffect(() => {
    lockOrientation(ORIENTATIONS.includes(lock) ? lock : null);
  }, [lockOrientation, lock]);

  const shape = `${layout} ${sideways}`;
  const lastShape = useRef(shape);
  useLayoutEffect(() => {
    if (shape !== lastShape.current) ptt.screenTurned();
    lastShape.current = shape;
  }, [ptt, shape]);

  return { layout, sideways };
};

/** Chooses the theme, and shows the app once fonts and saved data are in. */
export const Look = ({ children }) => {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const loaded = useWatch('storage', storage => storage.loaded);
  const dark = useColorScheme() === 'dark';
  const { layout, sideways } = useLayout(useWindowDimensions());
  const theme = useMemo(
    () => buildTheme({ dark, layout, sideways }),
    [dark, layout, sideways]
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: theme.colours.page }}>
        {loaded && Boolean(hasFonts || fontError) && children}
      </View>
    </ThemeContext>
  );
};
