import { createContext, useState, type ReactNode } from "react";
import { View } from "react-native";
import { layout } from "@/styles/layout";
import { space, themed } from "@/styles/theme";

/** How much of a list's end the notices cover. It scrolls that much further. */
export const NoticeHeight = createContext(0);

/** Notices float over the foot of the content, so that their coming and going moves no row. */
export function FloatingNotices({
  notices,
  children,
}: {
  notices: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View style={layout.fill}>
      <NoticeHeight value={height}>{children}</NoticeHeight>
      <View
        style={[layout.rail, styles.notices]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {notices}
      </View>
    </View>
  );
}

const useStyles = themed(() => ({
  notices: {
    position: "absolute",
    bottom: space.sm,
    gap: space.xs,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
}));
