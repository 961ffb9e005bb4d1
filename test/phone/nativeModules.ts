// The native sides that jest-expo does not mock. None of the app's own modules is replaced.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));
