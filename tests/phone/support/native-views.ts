// What draws or measures natively. Most are the stand-ins that the libraries publish.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  ...require("@gorhom/bottom-sheet/mock"),
  __esModule: true,
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const list = { x: 0, y: 0, width: 390, height: 800 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => list,
    measureFirstChildLayout: () => list,
    measureItemLayout: () => ({ ...list, height: 80 }),
  };
});
