import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { Database } from '@/data/database';
import { DatabaseContext } from '@/data/DatabaseContext';
import { loadUserState } from '@/features/startup/loadUserState';

import { openTestDatabase } from './testDatabase';
import { createTestServices, type TestServices } from './testServices';

export interface TestApp {
  services: TestServices;
  database: Database;
}

/** Renders one component as it is after start-up, without the router. */
export async function renderWithProviders(
  element: ReactElement,
  options: Partial<TestApp> = {},
): Promise<TestApp> {
  const services = options.services ?? createTestServices();
  const database = options.database ?? (await openTestDatabase());
  await loadUserState(database, services);
  await render(element, {
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <DatabaseContext value={database}>{children}</DatabaseContext>
      </AppProviders>
    ),
  });
  return { services, database };
}
