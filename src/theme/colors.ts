const sharedColors = {
  primary: '#5865F2',
  primaryPressed: '#4752C4',
  heroStart: '#4F63E8',
  heroEnd: '#8A4FD8',
  gold: '#FCD34D',
  badge: '#DC2626',
  /** Text and icons on the primary fill, the hero gradient and pictures. */
  onFill: '#FFFFFF',
  /** Behind a sheet, and behind text on a picture. */
  scrim: 'rgba(5, 5, 8, 0.66)',
  mediaBackground: '#000000',
};

export const darkColors = {
  ...sharedColors,
  backgroundTop: '#050508',
  backgroundBottom: '#0A0A2C',
  surface: '#151833',
  glass: 'rgba(34, 38, 72, 0.94)',
  /** `glass` without transparency, for surfaces that are not blurred. */
  solidGlass: '#222648',
  border: 'rgba(255, 255, 255, 0.12)',
  glassBorder: 'rgba(255, 255, 255, 0.22)',
  inputBorder: 'rgba(255, 255, 255, 0.38)',
  /** Skeletons, progress tracks and pressed rows. */
  track: 'rgba(255, 255, 255, 0.1)',
  selection: 'rgba(88, 101, 242, 0.36)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  text: '#FFFFFF',
  secondary: '#C3CADB',
  muted: '#9BA4BD',
  accent: '#A5B0FF',
  success: '#4ADE80',
  warning: '#FDBA74',
  danger: '#FCA5A5',
  like: '#F9A8D4',
  points: '#FCD34D',
};
export type Colors = typeof darkColors;

export const lightColors: Colors = {
  ...sharedColors,
  backgroundTop: '#FFFFFF',
  backgroundBottom: '#ECEEFA',
  surface: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.95)',
  solidGlass: '#FFFFFF',
  border: 'rgba(15, 23, 42, 0.1)',
  glassBorder: 'rgba(15, 23, 42, 0.12)',
  inputBorder: 'rgba(15, 23, 42, 0.42)',
  track: 'rgba(15, 23, 42, 0.08)',
  selection: 'rgba(88, 101, 242, 0.2)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  text: '#0F172A',
  secondary: '#3F4A61',
  muted: '#545E75',
  accent: '#4752C4',
  success: '#166534',
  warning: '#9A3412',
  danger: '#B11B1B',
  like: '#B01657',
  points: '#854D0E',
};

/** The colours that text and icons may have. */
export type Tone =
  | 'text'
  | 'secondary'
  | 'muted'
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'like'
  | 'points'
  | 'gold'
  | 'onFill';

/** Each reaches a contrast of 4.5:1 with `onFill`. */
export const AVATAR_COLORS = ['#4752C4', '#0F766E', '#BE185D', '#B45309', '#7C3AED', '#0369A1'] as const;

/** Returns a #RRGGBB colour with an opacity from 0 to 1. The default is that of a tint. */
export function applyOpacity(color: string, opacity = 0.14): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
