import { renderRoute } from '@dev/testing/renderRoute';
import { createTestServices } from '@dev/testing/testServices';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Launches the app and blocks its start-up. Returns the function that resumes it. */
async function launchWithBlockedStartup(url: string) {
  const services = createTestServices();
  const hash = await services.sqlite.getBundledFileHash();
  let resolveHash: (hash: string) => void;
  jest
    .spyOn(services.sqlite, 'getBundledFileHash')
    // The first call is renderRoute's own.
    .mockResolvedValueOnce(hash)
    .mockReturnValueOnce(new Promise((resolve) => (resolveHash = resolve)));
  await renderRoute(url, { services });
  return () => act(async () => resolveHash(hash));
}

test('the link that launched the app opens after start-up', async () => {
  const resumeStartup = await launchWithBlockedStartup('/about');

  await resumeStartup();

  expect(await screen.findByRole('heading', { name: 'About' })).toBeOnTheScreen();
});

test('a link that arrives during start-up opens after it', async () => {
  const resumeStartup = await launchWithBlockedStartup('/');
  await act(async () => router.navigate('/about'));

  await resumeStartup();

  expect(await screen.findByRole('heading', { name: 'About' })).toBeOnTheScreen();
});

test('the tabs are in the history of the link that launched the app', async () => {
  await renderRoute('/about');
  await screen.findByRole('heading', { name: 'About' });

  await act(async () => router.back());

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a link without a route offers Home', async () => {
  await renderRoute('/no/such/route');

  await userEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
