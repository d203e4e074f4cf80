import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, use, useEffect, useLayoutEffect, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/button";
import { onBackKey } from "@/components/ui/back-key";
import { focusedField } from "@/components/ui/focused-field";
import { shieldLastTap, usePress } from "@/components/ui/press-guard";
import { SheetBody } from "@/components/ui/sheet-body";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { radius, space, themed } from "@/styles/theme";

const OPENING = { duration: 160 };

/** True on a scanner, whose field must hear a hardware scanner under any sheet. */
export const KeysStayBelow = createContext(false);

interface SheetProps {
  title: string;
  onClose: () => void;
  /** While it holds typed text or running work, a stray tap or swipe does not close it. */
  holdsWork?: boolean;
  buttons?: ReactNode;
  children: ReactNode;
}

/** A focused task, open while mounted. It stands on the keyboard; its title and buttons stay pinned. */
export function Sheet({
  title,
  onClose,
  holdsWork = false,
  buttons,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useSafeAreaFrame().height - keyboard - insets.top - space.xxl - space.lg;
  const paddingBottom = space.lg + (keyboard > 0 ? 0 : insets.bottom);
  useEffect(() => onBackKey(onClose), [onClose]);
  const keepsKeys = use(KeysStayBelow);
  // A field that the sheet covers would keep the keyboard and its keys.
  useLayoutEffect(() => (keepsKeys ? undefined : focusedField()?.blur()), [keepsKeys]);
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, [title]);
  // It is never disabled, so that it takes every tap.
  const { disabled: _, ...backdrop } = usePress(onClose, true, holdsWork);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        {...backdrop}
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        style={styles.backdrop}
      />
      <View style={[layout.fill, layout.rail, layout.seeThrough, { marginBottom: keyboard }]}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={OPENING}
          enablePanDownToClose={!holdsWork}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          // Room for over-dragging would let a browser scroll the sheet up to a focused field.
          overDragResistanceFactor={0}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
        >
          <BottomSheetView style={{ maxHeight, paddingBottom }}>
            <View style={styles.header}>
              <Text role="heading" size="large" face="medium" style={layout.fill}>
                {title}
              </Text>
              <IconButton guard icon={X} label={t("common.close")} onPress={onClose} />
            </View>
            <SheetBody>{children}</SheetBody>
            {buttons && <View style={[layout.wrap, styles.buttons]}>{buttons}</View>}
          </BottomSheetView>
        </BottomSheet>
      </View>
    </View>
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = themed((colors) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.surface,
    borderTopRightRadius: radius.surface,
  },
  handle: {
    alignSelf: "center",
    width: space.xxl,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: space.xs,
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },

  buttons: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
