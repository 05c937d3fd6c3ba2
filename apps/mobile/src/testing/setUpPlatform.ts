import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// gesture-handler's own mock of its native module lacks this method.
require('react-native-gesture-handler/src/mocks/module').default.installUIRuntimeBindings = () =>
  true;
require('react-native-gesture-handler/lib/module/mocks/module').default.installUIRuntimeBindings =
  () => true;

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
