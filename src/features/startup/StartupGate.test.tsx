import { createTestServices } from '@dev/testing/testServices';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services/services';

import { StartupGate } from './StartupGate';

function renderGate(services: Services) {
  return render(
    <AppProviders services={services}>
      <StartupGate>
        <Text>Home</Text>
      </StartupGate>
    </AppProviders>,
  );
}

function createServicesWithFailedCopy(message: string) {
  const services = createTestServices();
  jest.spyOn(services.sqlite, 'copyBundledFile').mockRejectedValueOnce(new Error(message));
  return services;
}

test('shows the app after the first launch', async () => {
  await renderGate(createTestServices());

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('shows progress while the content is copied', async () => {
  const services = createTestServices();
  jest.spyOn(services.sqlite, 'copyBundledFile').mockReturnValue(new Promise(() => undefined));

  await renderGate(services);

  expect(await screen.findByRole('heading', { name: 'Getting ready' })).toBeOnTheScreen();
});

test.each([
  'database or disk is full',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  '“content.db” couldn’t be copied because there isn’t enough space.',
])('names a full disk reported as "%s"', async (message) => {
  await renderGate(createServicesWithFailedCopy(message));

  expect(await screen.findByRole('heading', { name: 'Not enough storage' })).toBeOnTheScreen();
});

test('names a full disk that the error omits', async () => {
  const services = createServicesWithFailedCopy('Unable to download asset from url: content');
  jest.spyOn(services.fileStorage, 'getFreeByteCount').mockResolvedValue(0);

  await renderGate(services);

  expect(await screen.findByRole('heading', { name: 'Not enough storage' })).toBeOnTheScreen();
});

test('names the cause of any other failure', async () => {
  await renderGate(createServicesWithFailedCopy('disk I/O error'));

  expect(await screen.findByText(/disk I\/O error/)).toBeOnTheScreen();
});

test('starts the app on a retry after a failure', async () => {
  await renderGate(createServicesWithFailedCopy('database or disk is full'));

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('keeps the open database when mounted again in the same process', async () => {
  const services = createTestServices();
  await renderGate(services);
  await screen.findByText('Home');
  await screen.unmount();
  const openFile = jest.spyOn(services.sqlite, 'openFile');

  await renderGate(services);
  await screen.findByText('Home');

  expect(openFile).not.toHaveBeenCalled();
});
