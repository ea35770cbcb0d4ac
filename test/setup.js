import { format } from "node:util";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// The router's test library substitutes this mock for Reanimated, and the sheet crashes on it.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// Metro bundles the source. Worklets of the CommonJS build capture the whole react-native module,
// whose getters throw when Reanimated enumerates them.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));

// The test renderer creates no native views, and the sheet requires its scroll view's native tag.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({
  findNodeHandle: (component) => (component ? 1 : null),
}));

// Jest has no layout engine, so the list gets a phone-sized viewport and fixed row heights.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Recorded rather than thrown, because the caller or an error boundary could catch an exception.
const consoleMessages = [];

for (const level of ["error", "warn"]) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

function assertNoConsoleMessages() {
  if (consoleMessages.length > 0) throw new Error(consoleMessages.splice(0).join("\n\n"));
}

afterEach(assertNoConsoleMessages);
afterAll(assertNoConsoleMessages);
