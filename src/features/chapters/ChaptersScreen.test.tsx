import { fireEvent, screen } from '@testing-library/react-native';

import { renderRoute } from '@dev/testing/renderRoute';

async function filterChapterList(text) {
  await renderRoute('/chapters');
  await fireEvent.changeText(await screen.findByLabelText('Filter by name or number'), text);
}

test('the filter narrows the list', async () => {
  await filterChapterList('yaseen');

  expect(await screen.findByRole('button', { name: /^Ya-Sin, chapter 36/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Al-Fatihah/ })).toBeNull();
});

test('a filter with no match offers the whole list again', async () => {
  await filterChapterList('115');

  await fireEvent.press(await screen.findByRole('button', { name: 'Show all chapters' }));

  expect(await screen.findByRole('button', { name: /^Al-Fatihah/ })).toBeOnTheScreen();
});
