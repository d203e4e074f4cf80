import { renderHook } from "@testing-library/react-native";
import { MD3LightTheme } from "react-native-paper";
import { paperTheme } from "@/styles/paper-theme";
import { useSystemColors } from "@/styles/theme";

function leaves(colors) {
  return Object.values(colors).flatMap((each) => (typeof each === "object" ? leaves(each) : each));
}

test("each of Paper's colours is replaced by one of the app's", () => {
  const ours = renderHook(useSystemColors).result.current;
  const { colors } = paperTheme(ours);
  expect(Object.keys(colors).sort()).toEqual(Object.keys(MD3LightTheme.colors).sort());
  expect(leaves(colors).filter((color) => !leaves(ours).includes(color))).toEqual(["transparent"]);
});
