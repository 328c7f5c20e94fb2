import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PALETTES, SHADOWS, type ColorScheme, type Palette, type Shadows } from './palettes';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  shadows: Shadows;
  /** The system text size, 1 by default. */
  fontScale: number;
}

function createTheme(scheme: ColorScheme, fontScale: number): Theme {
  return { scheme, colors: PALETTES[scheme], shadows: SHADOWS[scheme], fontScale };
}

const ThemeContext = createContext<Theme>(createTheme('light', 1));

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(scheme, fontScale), [scheme, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
