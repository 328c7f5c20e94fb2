import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/states';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** The wording of SQLite, of Android, of iOS and of a browser. */
const FULL_DISK_PATTERN = /disk is full|ENOSPC|no space left|enough space|quota/i;

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <Screen>
      {FULL_DISK_PATTERN.test(cause) ? (
        <ErrorState
          title="Not enough storage"
          message="Rehal needs about 120 MB free to set up. Free some space on your phone, then try again. Your bookmarks and notes are safe."
          onRetry={onRetry}
        />
      ) : (
        <ErrorState
          title="Rehal could not start"
          message={`Try again, or restart your phone if this keeps happening.\n\nCause: ${cause}`}
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
