import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pager-view', () => jest.requireActual('./pagerViewMock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: jest.fn(async () => clipboardText),
    setStringAsync: jest.fn(async (text: string) => {
      clipboardText = text;
      return true;
    }),
  };
});

// FlashList and expo-router's renderRouter both need fake timers.
beforeEach(() => {
  jest.useFakeTimers();
});

configure({ asyncUtilTimeout: 5000 });
