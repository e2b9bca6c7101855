import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
// With a cold cache, a file's first test also compiles the screens and React Native.
jest.setTimeout(180_000);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The store's background jobs redraw the app at times that no `act` can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Metro bundles the sheet's source. In its CommonJS build each worklet captures all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
