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
// Jest has no UI runtime to bind to.
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

// The bottom sheet passes dependencies for the web, and looks for a native view that Jest lacks.
const BOTTOM_SHEET_WARNINGS = /Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (...parts) => BOTTOM_SHEET_WARNINGS.test(parts[0]) || printWarning(...parts);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
