import { router, useNavigation } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { createContext, use, useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Appbar, Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, type IconButtonProps } from "@/components/ui/button";
import { FloatingNotices, NoticeHeight } from "@/components/ui/floating-notices";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { space, themed, TOUCH } from "@/styles/theme";

/** A line under every header, such as the demo's. */
export const Banner = createContext<string | null>(null);

export interface ScreenProps {
  title: string;
  /** Null on a screen that has no way back. */
  onBack?: (() => void) | null;
  /** Stands between the title and the actions, such as a count. */
  aside?: ReactNode;
  /** Takes the title's place, such as a search field. */
  inTitle?: ReactNode;
  actions?: IconButtonProps[];
  /** A page of cards or fields. Without it, the children hold their own list. */
  scroll?: boolean;
  /** They float over the foot of the children, and so move no row. */
  notices?: ReactNode;
  footer?: ReactNode;
  /** Covers the screen, which is out of reach meanwhile. */
  sheet?: ReactNode;
  children?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, onBack = goBack, actions = [], scroll, footer, sheet, children } = props;
  const { aside, inTitle, notices } = props;
  const styles = useStyles();
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const banner = use(Banner);
  const covered = sheet ? { "aria-hidden": true, inert: true } : null;

  const body = scroll ? (
    <Page>{children}</Page>
  ) : (
    <View style={[layout.fill, layout.rail]}>{children}</View>
  );

  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!scroll && !sheet}
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        <View
          {...covered}
          // Flattened, it would be rebuilt for each sheet, and take the camera and the focus with it.
          collapsable={false}
          style={[layout.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={layout.rail}>
            <Appbar style={[styles.bar, !onBack && styles.barAlone]}>
              {onBack && <IconButton icon={ArrowLeft} label={t("common.back")} onPress={onBack} />}
              {inTitle ?? (
                <Text role="heading" size="large" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
              )}
              {aside}
              {actions.map((action) => (
                <IconButton key={action.label} {...action} />
              ))}
            </Appbar>
          </View>
          <Divider bold />
          {banner && (
            <Text size="small" muted style={styles.demo}>
              {banner}
            </Text>
          )}
          <FloatingNotices notices={notices}>{body}</FloatingNotices>
          {footer && (
            <View>
              <Divider bold />
              <View style={[layout.rail, layout.wrap, layout.listRow]}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {sheet}
      {Boolean(sheet || props.onBack) && <NoSwipeBack />}
    </View>
  );
}

function Page({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = space.lg + use(NoticeHeight);
  return (
    <KeyboardAwareScrollView
      bottomOffset={TOUCH * 2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.rail, useStyles().page, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** iOS's swipe would leave the whole screen, where back should only close a sheet or a mode. */
function NoSwipeBack(): null {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return null;
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  // Paper fixes the height, which a title on two lines of large text outgrows.
  bar: { height: null, minHeight: TOUCH + space.xs, backgroundColor: colors.page },
  title: { flex: 1, minWidth: 0 },
  barAlone: { paddingLeft: space.lg },
  demo: { flexShrink: 0, textAlign: "center", paddingVertical: 2, backgroundColor: colors.raised },
  page: { padding: space.lg, gap: space.xl },
}));
