import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from '@/theme/ThemeContext';

import { useSettings } from './settingsStore';

/** Provides the theme that the settings ask for, and styles the status bar to match. */
export function SettingsTheme({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useSettings(({ theme }) => (theme === 'system' ? systemScheme : theme));
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
