import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import {
  CARD_SHADOW,
  HERO_COLORS,
  PALETTES,
  type Surfaces,
  type Tone,
  type ToneColors,
} from './tokens';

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

/** `tone` overrides the inherited tone. */
export function useTheme(tone?: Tone): Theme {
  const isDark = useColorScheme() === 'dark';
  const inheritedTone = use(ToneContext);
  const currentTone = tone ?? inheritedTone;
  const { surfaces, tones } = PALETTES[isDark ? 'dark' : 'light'];
  const isHero = currentTone === 'hero';
  return {
    isDark,
    tones,
    colors: isHero ? HERO_COLORS : { ...surfaces, ...tones[currentTone] },
    shadow: isDark || isHero ? undefined : CARD_SHADOW,
  };
}
