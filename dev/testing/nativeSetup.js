// The native halves of the UI libraries, as each library ships them for Jest. No module of the app is mocked.
const { configure } = require('@testing-library/react-native');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Seeing Node's Buffer, which phones lack, this library would trust Expo's UTF-8-only TextDecoder.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

configure({ asyncUtilTimeout: 20_000 });
