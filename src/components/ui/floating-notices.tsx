import { createContext, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { layout } from "@/styles/layout";
import { radius, space, themed } from "@/styles/theme";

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
  const shown = height > 0;
  return (
    <View style={layout.fill}>
      <NoticeHeight value={shown ? height + space.sm : 0}>{children}</NoticeHeight>
      <View style={[layout.seeThrough, styles.place]}>
        <View
          testID="floating-notices"
          style={[layout.rail, styles.panel, shown && styles.floating]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <ScrollView
            tabIndex={shown ? 0 : undefined}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            style={styles.scroller}
            contentContainerStyle={layout.lines}
          >
            {notices}
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  place: {
    position: "absolute",
    top: "35%",
    left: 0,
    right: 0,
    bottom: space.sm,
    justifyContent: "flex-end",
    paddingHorizontal: space.sm,
  },
  panel: { flexShrink: 1, borderRadius: radius.control, backgroundColor: colors.page },
  floating: { boxShadow: colors.floating },
  scroller: { flexGrow: 0, borderRadius: radius.control },
}));
