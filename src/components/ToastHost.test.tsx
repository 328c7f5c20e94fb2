import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastHost } from './ToastHost';
import { showToast } from './toastStore';

beforeEach(async () => {
  await render(<ToastHost bottom={0} />);
});

test('a toast is announced to screen readers', async () => {
  await act(() => showToast({ message: 'Copied' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});

test('a toast hides by itself', async () => {
  await act(() => showToast({ message: 'Copied' }));

  await act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('a toast with an action stays longer', async () => {
  await act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

  await act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
