import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { focusedField } from "@/components/ui/focused-field";
import { space } from "@/styles/theme";

/** What scrolls between a sheet's title and its buttons. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard shrinks the sheet after a field took the focus, and iOS does not follow the field.
  function showFocusedField({ nativeEvent: { layout: room } }: LayoutChangeEvent): void {
    if (!content.current) return;
    focusedField()?.measureLayout(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height + space.lg - room.height) }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={showFocusedField}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.md },
});
