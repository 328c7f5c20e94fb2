import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pagerCommands } from '@dev/testing/pagerViewMock';

import { NativePager } from './NativePager';

beforeEach(() => jest.clearAllMocks());

async function renderPager(pageIndex: number) {
  const onSwipe = jest.fn();
  const createPager = (index: number) => (
    <NativePager
      pageCount={20}
      pageIndex={index}
      onSwipe={onSwipe}
      renderPage={(renderedIndex) => <Text>{renderedIndex}</Text>}
    />
  );
  await render(createPager(pageIndex));
  return { onSwipe, moveTo: (index: number) => screen.rerender(createPager(index)) };
}

function emitNativeEvent(name: string, nativeEvent: object) {
  return fireEvent(screen.root, name, { nativeEvent });
}

function listRenderedIndexes() {
  return screen.getAllByText(/\d/).map((page) => page.props.children);
}

test('renders only the current page and its neighbours', async () => {
  await renderPager(10);
  expect(listRenderedIndexes()).toEqual([9, 10, 11]);
});

test('renders the pages that quick swipes reach before a selection', async () => {
  await renderPager(10);
  await emitNativeEvent('pageScroll', { position: 13, offset: 0.5 });
  expect(listRenderedIndexes()).toEqual([9, 10, 11, 13, 14]);
});

test('reports the page selected by a drag', async () => {
  const { onSwipe } = await renderPager(10);
  await emitNativeEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  await emitNativeEvent('pageSelected', { position: 11 });
  expect(onSwipe).toHaveBeenCalledWith(11);
});

test('ignores a selection that no drag caused', async () => {
  const { onSwipe } = await renderPager(10);
  await emitNativeEvent('pageSelected', { position: 0 });
  expect(onSwipe).not.toHaveBeenCalled();
});

test('does not report a change of pageIndex as a swipe', async () => {
  const { onSwipe, moveTo } = await renderPager(10);
  await emitNativeEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  await moveTo(5);
  await emitNativeEvent('pageSelected', { position: 5 });
  expect(onSwipe).not.toHaveBeenCalled();
});

test('returns to the current page after a selection that no drag caused', async () => {
  await renderPager(10);
  await emitNativeEvent('pageSelected', { position: 0 });
  expect(pagerCommands.setPageWithoutAnimation).toHaveBeenCalledWith(10);
});

test('jumps to a distant pageIndex without an animation', async () => {
  const { moveTo } = await renderPager(10);
  await moveTo(5);
  expect(pagerCommands.setPageWithoutAnimation).toHaveBeenCalledWith(5);
});
