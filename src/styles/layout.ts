import { StyleSheet } from "react-native";
import { CONTENT_WIDTH, space } from "@/styles/theme";

export const layout = StyleSheet.create({
  // A browser would not let a word without spaces shrink, and it would push its neighbours out.
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  rail: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  /** Facts that share a line while they fit. */
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: 2,
  },
  /** Only its children take touches. A browser honours this in no style of `themed`. */
  seeThrough: { pointerEvents: "box-none" },
  lines: { gap: 2 },
  tight: { gap: space.xs },
  stack: { gap: space.md },
  inset: { paddingHorizontal: space.lg },
  /** What stands between the header and a list. */
  toolbar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    gap: space.sm,
  },
  listRow: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
