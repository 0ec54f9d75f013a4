import { mapValues } from 'es-toolkit/object';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  CARD_SHADOW,
  HERO_COLORS,
  PALETTES,
  type Surfaces,
  type Tone,
  type ToneColors,
} from './tokens';

type ColorScheme = keyof typeof PALETTES;

export type Colors = Surfaces & ToneColors;

export interface Theme {
  isDark: boolean;
  /** `strong`, `tint` and `glow` belong to the current tone. */
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  shadow: string | undefined;
}

/** Sets the tone that descendants inherit. `hero` also replaces the surface colours. */
export const ToneContext = createContext<Tone | 'hero'>('body');

const ColorSchemeContext = createContext<ColorScheme>('light');

/** One subscription for the whole tree, because nearly every component reads the theme. */
export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

function createThemes(colorScheme: ColorScheme): Record<Tone | 'hero', Theme> {
  const { surfaces, tones } = PALETTES[colorScheme];
  const isDark = colorScheme === 'dark';
  const shadow = isDark ? undefined : CARD_SHADOW;
  return {
    ...mapValues(tones, (toneColors) => ({
      isDark,
      tones,
      shadow,
      colors: { ...surfaces, ...toneColors },
    })),
    hero: { isDark, tones, shadow: undefined, colors: HERO_COLORS },
  };
}

const THEMES = { light: createThemes('light'), dark: createThemes('dark') };

/** `tone` overrides the inherited tone. */
export function useTheme(tone?: Tone): Theme {
  const inheritedTone = use(ToneContext);
  return THEMES[use(ColorSchemeContext)][tone ?? inheritedTone];
}
