import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

// Green and yellow are too faint for text: they are for dots and meters.
const FILLS = {
  primary: '#2D69AF',
  danger: '#C41818',
  good: '#4DC418',
  warning: '#FEC514',
  idle: '#A3A9B5',
  onFill: '#FFFFFF'
};

const PALETTES = {
  light: {
    ...FILLS,
    page: '#FFFFFF',
    surface: '#F7F7F7',
    line: '#E2E6F0',
    edge: '#8A909C',
    text: '#313131',
    quiet: '#6C6C6C',
    link: FILLS.primary,
    alarm: FILLS.danger,
    primaryWash: '#EAF0F8',
    warningWash: '#FFF5D6',
    dangerWash: '#FCEDED',
    popUp: '#313131'
  },
  dark: {
    ...FILLS,
    page: '#16181D',
    surface: '#22252C',
    line: '#343945',
    edge: '#6F7685',
    text: '#ECEEF2',
    quiet: '#A3A9B5',
    link: '#7FB0E8',
    alarm: '#FF7B72',
    primaryWash: '#1D2B3D',
    warningWash: '#352D12',
    dangerWash: '#381C1E',
    popUp: '#414755'
  }
};

export const FONTS = { regular: 'RobotoFlex', medium: 'RobotoMedium' };
export const RADIUS = 5;

/** Compact is a radio's screen: 240×320 or 320×240, at any density. */
export const layoutFor = ({ width, height }) => {
  const isSmall =
    Math.min(width, height) <= 320 && Math.max(width, height) <= 480;
  if (isSmall) return 'compact';
  return width > height ? 'landscape' : 'portrait';
};

export const buildTheme = ({ dark, layout, sideways }) => {
  const compact = layout === 'compact';
  const colours = PALETTES[dark ? 'dark' : 'light'];
  return {
    dark,
    colours,
    layout,
    compact,
    wide: layout === 'landscape' || (compact && sideways),
    gutter: compact ? 10 : 20,
    gap: compact ? 6 : 10,
    target: compact ? 40 : 44,
    focusRing: {
      outlineStyle: 'solid',
      outlineWidth: 2,
      outlineColor: colours.link,
      outlineOffset: -2
    }
  };
};

export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for styles that depend on the theme, built once for each. */
export const themed = build => {
  const sheets = new WeakMap();
  const useSheet = () => {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
  return useSheet;
};
