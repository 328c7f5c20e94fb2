import { act, renderHook } from '@testing-library/react-native';

import type { ReaderLocation } from './readerLocation';
import { createReaderStore } from './readerStore';
import { useRouteSync } from './useRouteSync';

const mockNavigation = { setParams: jest.fn() };
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));

function createLocation(chapter: number): ReaderLocation {
  return { section: 'en', chapter, number: 1, paragraphIndex: null };
}

it('keeps a jump when the parameters of the jump before it arrive late', async () => {
  const store = createReaderStore(createLocation(1));
  const { rerender } = await renderHook(
    (routeLocation: ReaderLocation) => useRouteSync(store, routeLocation),
    { initialProps: createLocation(1) },
  );
  store.getState().jumpToLocation(createLocation(2));
  await act(() => jest.runOnlyPendingTimersAsync());
  store.getState().jumpToLocation(createLocation(3));

  await rerender(createLocation(2));

  expect(store.getState().target.chapter).toBe(3);
});
