import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import { useSheetStore } from '@/components/sheetStore';
import { openDatabase } from '@/data/openDatabase';

import type { TestApp } from './renderWithProviders';
import { createTestServices, type TestServices } from './testServices';

/** Launches the whole app at `url`. Pass the same `services` again to relaunch it on its data. */
export async function renderRoute(
  url: string,
  { services = createTestServices() }: { services?: TestServices } = {},
): Promise<TestApp> {
  const database = await openDatabase(services.sqlite);
  // Start-up runs once per Services object, so a copy stands for a new process.
  const processServices = { ...services };
  useSheetStore.setState(useSheetStore.getInitialState());
  await renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={processServices}>{children}</AppProviders>,
  });
  return { services, database };
}
