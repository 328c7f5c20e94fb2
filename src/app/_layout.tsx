import type { ReactElement } from 'react';

import { SettingsTheme } from '@/features/preferences/SettingsTheme';
import { AppShell } from '@/features/shell/AppShell';
import { StartupGate } from '@/features/startup/StartupGate';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

/** Keeps the tabs under a screen that a deep link opened, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <SettingsTheme>
      <StartupGate>
        <AppShell />
      </StartupGate>
    </SettingsTheme>
  );
}
