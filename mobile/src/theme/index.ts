import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { dark, light } from './palette';

export { TONES, type ColorName, type Tone } from './palette';

const type = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

const metrics = {
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 },
  radius: { sm: 8, md: 12, lg: 16, xl: 20, sheet: 24, pill: 999 },
  /** The least height and width of anything that can be tapped. */
  touch: 44,
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
} as const;

const lightTheme = { ...metrics, dark: false, colors: light };
const darkTheme = { ...metrics, dark: true, colors: dark };

export type Theme = typeof lightTheme;
export type TextVariant = keyof typeof type;

/** Follows the device's light or dark setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(lightTheme));
  const darkStyles = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
