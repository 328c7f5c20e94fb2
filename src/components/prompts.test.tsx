import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderWithProviders } from '@dev/testing/renderWithProviders';

import { requestConfirmation } from './prompts';
import { SheetHost } from './SheetHost';

const PROMPT = {
  title: 'Delete this note?',
  message: 'It cannot be restored.',
  confirmLabel: 'Delete',
};

async function renderConfirmation() {
  const onAnswer = jest.fn();
  await renderWithProviders(<SheetHost />);
  await act(() => void requestConfirmation(PROMPT).then(onAnswer));
  return onAnswer;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s answers %s', async (name, expectedAnswer) => {
  const onAnswer = await renderConfirmation();

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

test('the hardware Back button dismisses the sheet and nothing else', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onAnswer = await renderConfirmation();
  const [, handleBack] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a prompt that another replaces answers false', async () => {
  const onAnswer = await renderConfirmation();

  await act(async () => void requestConfirmation(PROMPT));

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a prompt does not return when the app is mounted again', async () => {
  await renderConfirmation();
  await screen.unmount();

  await renderWithProviders(<SheetHost />);

  expect(screen.queryByText(PROMPT.title)).not.toBeOnTheScreen();
});
