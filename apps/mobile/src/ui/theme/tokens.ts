export interface Surfaces {
  page: string;
  card: string;
  sunk: string;
  line: string;
  ink: string;
  muted: string;
  /** Text on `ink` or `strong`. */
  on: string;
}

export interface ToneColors {
  strong: string;
  tint: string;
  /** For graphics only: its contrast is too low for text. */
  glow: string;
}

export type KindTone = 'body' | 'girth' | 'exercise' | 'diet' | 'mood' | 'habit';
export type Tone = KindTone | 'neutral' | 'danger';

interface Palette {
  surfaces: Surfaces;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    surfaces: {
      page: '#F8F4EE',
      card: '#FFFFFF',
      sunk: '#EFEAE1',
      line: '#E3DCD1',
      ink: '#22201C',
      muted: '#69635A',
      on: '#FFFFFF',
    },
    tones: {
      body: { strong: '#0B7470', tint: '#DFF2EF', glow: '#3FBFAE' },
      girth: { strong: '#2A60C2', tint: '#E4EDFC', glow: '#78A6F3' },
      exercise: { strong: '#B35100', tint: '#FFF0E2', glow: '#F99C4F' },
      diet: { strong: '#437218', tint: '#EBF4DC', glow: '#94C652' },
      mood: { strong: '#6F47C3', tint: '#F0E9FC', glow: '#AC8EF1' },
      habit: { strong: '#855F00', tint: '#FDF2D0', glow: '#F4C247' },
      neutral: { strong: '#22201C', tint: '#EFEAE1', glow: '#69635A' },
      danger: { strong: '#B3261E', tint: '#FCEBE9', glow: '#E4695E' },
    },
  },
  dark: {
    surfaces: {
      page: '#151412',
      card: '#221F1C',
      sunk: '#2E2B27',
      line: '#3D3933',
      ink: '#F6F2EB',
      muted: '#B0A99E',
      on: '#151412',
    },
    tones: {
      body: { strong: '#62D4C4', tint: '#16332F', glow: '#3FBFAE' },
      girth: { strong: '#93B9FA', tint: '#1D2A42', glow: '#78A6F3' },
      exercise: { strong: '#FBAC6B', tint: '#3B2716', glow: '#F99C4F' },
      diet: { strong: '#A9D66E', tint: '#25311A', glow: '#94C652' },
      mood: { strong: '#C2A9FA', tint: '#2D2542', glow: '#AC8EF1' },
      habit: { strong: '#F4CB62', tint: '#372D13', glow: '#F4C247' },
      neutral: { strong: '#F6F2EB', tint: '#2E2B27', glow: '#B0A99E' },
      danger: { strong: '#F6A9A1', tint: '#3F1F1C', glow: '#E4695E' },
    },
  },
};

export const HERO_GRADIENT = ['#0B7470', '#0A4F56'] as const;

/** The colours on the hero gradient, in both themes. */
export const HERO_COLORS: Surfaces & ToneColors = {
  page: '#0A4F56',
  card: '#0A4F56',
  sunk: '#0A4F56',
  line: '#5C9A98',
  ink: '#FFFFFF',
  muted: '#CDEFE9',
  on: '#0B7470',
  strong: '#FFFFFF',
  tint: '#09464D',
  glow: '#8FE3D4',
};

export const AVATAR_COLORS = { background: '#F8D5C2', text: '#22201C' };

export const FONTS = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  live: { fontFamily: FONTS.bold, fontSize: 80, lineHeight: 84, letterSpacing: -1.6 },
  display: { fontFamily: FONTS.bold, fontSize: 52, lineHeight: 56, letterSpacing: -1.04 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.56 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  text: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
};

export type Space = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 20 | 24;

export const CARD_GAP = 12;
export const GUTTER = 16;
export const RADIUS = { icon: 12, tile: 16, card: 24, full: 999 };
export const HEIGHT = { button: 52, touchTarget: 44, segmented: 38, chip: 36 };
export const CARD_SHADOW = '0 2px 12px rgba(70, 50, 20, 0.06)';
export const SCRIM_COLOR = 'rgba(21, 20, 18, 0.5)';
