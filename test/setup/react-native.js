require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's testing library installs this Reanimated mock, which breaks the bottom sheet.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
require("react-native-reanimated").setUpTests();

// The test renderer has no native views, so it gives no handles.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
jest.mock("react-native-reanimated/lib/module/platformFunctions/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// Loads expo-router's mocks of its native dependencies before any test imports the router.
require("expo-router/testing-library");
process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

beforeEach(() => {
  jest.useFakeTimers();
});
