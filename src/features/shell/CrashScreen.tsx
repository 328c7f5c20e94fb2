import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/states';
import { SettingsTheme } from '@/features/preferences/SettingsTheme';

/** Replaces the app after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <SettingsTheme>
      <Screen>
        <ErrorState
          message={`Your bookmarks and notes are safe.\n${error.message}`}
          onRetry={() => void retry()}
        />
      </Screen>
    </SettingsTheme>
  );
}
