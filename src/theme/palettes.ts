export interface Palette {
  background: string;
  surface: string;
  cardFill: string;
  cardBorder: string;
  text: string;
  secondaryText: string;
  divider: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  bookmark: string;
  bookmarkTint: string;
  error: string;
  errorFill: string;
  onErrorFill: string;
  toastFill: string;
  onToastFill: string;
  scrim: string;
}

export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#faf8f3',
    surface: '#fffdf8',
    cardFill: 'rgba(255,253,248,0.85)',
    cardBorder: 'rgba(31,111,91,0.16)',
    text: '#1f1a14',
    secondaryText: '#696054',
    divider: '#ded6c9',
    accent: '#1f6f5b',
    onAccent: '#ffffff',
    accentTint: '#e0e8e1',
    bookmark: '#8a6416',
    bookmarkTint: '#f2ddaf',
    error: '#9f2d2d',
    errorFill: '#9f2d2d',
    onErrorFill: '#ffffff',
    toastFill: '#1f1a14',
    onToastFill: '#faf8f3',
    scrim: 'rgba(21,20,18,0.45)',
  },
  dark: {
    background: '#151412',
    surface: '#1d1b18',
    cardFill: 'rgba(21,20,18,0.45)',
    cardBorder: 'rgba(255,255,255,0.16)',
    text: '#f1ede4',
    secondaryText: '#bab1a6',
    divider: '#39342f',
    accent: '#76c0a7',
    onAccent: '#151412',
    accentTint: '#212e28',
    bookmark: '#d9b36a',
    bookmarkTint: '#3a2e1c',
    error: '#f0a0a0',
    errorFill: '#a33a3a',
    onErrorFill: '#ffffff',
    toastFill: '#f1ede4',
    onToastFill: '#151412',
    scrim: 'rgba(0,0,0,0.6)',
  },
};

/** Colours that are the same in both schemes: the gradient, the logo and the Home card. */
export const BRAND_COLORS = {
  green: '#1f6f5b',
  darkGreen: '#164a3d',
  paper: '#faf8f3',
  paleGreen: '#dcece5',
} as const;

export const GRADIENT_OPACITIES: Record<ColorScheme, number> = { light: 0.16, dark: 0.62 };

export interface Shadows {
  card: string;
  header: string;
  floatingBar: string;
}

export const SHADOWS: Record<ColorScheme, Shadows> = {
  light: {
    card: '0px 3px 10px rgba(58,50,39,0.05)',
    header: '0px 6px 16px rgba(58,50,39,0.10)',
    floatingBar: '0px 12px 26px rgba(58,50,39,0.22)',
  },
  dark: {
    card: '0px 0px 0px rgba(0,0,0,0)',
    header: '0px 6px 16px rgba(0,0,0,0.30)',
    floatingBar: '0px 18px 28px rgba(0,0,0,0.55)',
  },
};
