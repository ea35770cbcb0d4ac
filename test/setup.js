jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// The router's test library substitutes this mock for Reanimated, and the sheet crashes on it.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// Jest has no layout engine, so the list gets a phone-sized viewport and fixed row heights.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
