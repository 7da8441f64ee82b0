import { NativeModules } from "react-native";

// ble-plx keeps this object from its import on, and each test fills it with a FakeBlePlx.
NativeModules.BlePlx = { addListener() {}, removeListeners() {} };
// Hermes has none, so on a phone the report is compressed by its library's own code.
Object.assign(globalThis, { CompressionStream: undefined });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The sheet looks for its list's native view, which Jest's renderer does not have.
const { warn } = console;
console.warn = (...args) => !String(args[0]).includes("scrollable node handle") && warn(...args);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock(
  "../../node_modules/expo-keep-awake/src/ExpoKeepAwake",
  () => jest.requireActual("./fakeKeepAwake").keepAwake,
);
jest.mock("expo-keep-awake", () => {
  const library = jest.requireActual("expo-keep-awake");
  return { ...library, useKeepAwake: jest.fn(library.useKeepAwake) };
});
jest.mock("expo-file-system", () => jest.requireActual("./fakeFiles").fileSystem);
jest.mock("expo-sharing", () => jest.requireActual("./fakeFiles").sharing);
jest.mock("expo-document-picker", () => jest.requireActual("./fakeFiles").picker);
jest.mock("../../src/Assembly/LampEnvironment", () =>
  jest.requireActual("../../src/Assembly/LampEnvironment.simulated"),
);

// iOS refuses a second Modal, whose host view then takes every touch. So any test fails that mounts two.
const mockModals = { mounted: 0, most: 0 };
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { createElement, useLayoutEffect } = jest.requireActual("react");
  function Modal(props: object) {
    useLayoutEffect(() => {
      mockModals.most = Math.max(mockModals.most, ++mockModals.mounted);
      return () => void mockModals.mounted--;
    }, []);
    return createElement("Modal", props);
  }
  return { __esModule: true, default: Modal };
});
afterEach(() => {
  const { most } = mockModals;
  mockModals.most = 0;
  expect(most).toBeLessThanOrEqual(1);
});
