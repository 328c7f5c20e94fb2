import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Database } from '@/data/database';
import { DatabaseContext } from '@/data/DatabaseContext';
import { useServices } from '@/services/ServicesContext';

import { InstallationScreen } from './InstallationScreen';
import { startApp } from './startApp';
import { StartupErrorScreen } from './StartupErrorScreen';

type StartupState =
  | { status: 'opening' }
  | { status: 'installing' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; database: Database };

/** Renders `children` once the database is open and the fonts and the user's state are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    startApp(services, () => setState({ status: 'installing' })).then(
      (database) => setState({ status: 'ready', database }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services, retryCount]);

  useEffect(() => {
    if (state.status !== 'opening') hideSplashScreen();
  }, [state.status]);

  function retryStartup(): void {
    setState({ status: 'installing' });
    setRetryCount(retryCount + 1);
  }

  switch (state.status) {
    case 'opening':
      return null;
    case 'installing':
      return <InstallationScreen />;
    case 'failed':
      return <StartupErrorScreen error={state.error} onRetry={retryStartup} />;
    case 'ready':
      return <DatabaseContext value={state.database}>{children}</DatabaseContext>;
  }
}
