import { renderWithProviders } from '@dev/testing/renderWithProviders';
import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

test('lays the app out from left to right, whatever the system language', async () => {
  await renderWithProviders(<View />);

  expect(screen.root).toHaveStyle({ direction: 'ltr' });
});
