import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/states';
import { isDiskFullError } from '@/data/storageErrors';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <Screen>
      {isDiskFullError(error) ? (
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
