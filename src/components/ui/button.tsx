import type { LucideIcon } from "lucide-react-native";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator, IconButton as PaperIconButton } from "react-native-paper";
import { TapCatch, type Guard } from "@/components/ui/press-guard";
import { Text } from "@/components/ui/text";
import { Touchable, useTouch } from "@/components/ui/touchable";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, TOUCH, useColors } from "@/styles/theme";

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `accent` at most once a screen, `danger` only in a confirmation. */
  look?: "outline" | "accent" | "danger";
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  guard?: Guard;
  testID?: string;
}

/** Paper's own button cuts its label to one line, which long languages and large text overflow. */
export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    look = "outline",
    icon: Icon,
    busy,
    disabled,
    grow,
    guard,
    testID,
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = { outline: colors.text, accent: colors.onAccent, danger: colors.onDanger }[look];
  const icon = Icon && (
    <View>
      <Icon size={iconSize.normal} color={color} />
    </View>
  );
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      guard={guard}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[look], grow && layout.grow]}
    >
      {busy ? <Spinner color={color}>{icon}</Spinner> : icon}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Touchable>
  );
}

/** Work that is over sooner only dims its button, where a spinner would flash and push the label. */
const SPIN_AFTER_MS = 300;

function Spinner({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPIN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <ActivityIndicator aria-hidden size={iconSize.small} color={color} /> : children;
}

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Given for a switch: whether it is on. */
  on?: boolean;
  /** Fills the icon's shape, as for a star. */
  filled?: boolean;
  disabled?: boolean;
  guard?: Guard;
  testID?: string;
}

/** A touch target is a thumb wide already, and must not reach into its neighbour's. */
const NO_SLOP = 0;

export function IconButton({
  icon: Icon,
  label,
  on,
  filled,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { style, ...touch } = useTouch(props);
  const face = (
    <>
      <Icon
        size={iconSize.normal}
        color={on || filled ? colors.text : colors.muted}
        fill={filled ? colors.accent : "none"}
      />
      {touch.disabled && <TapCatch />}
    </>
  );
  return (
    <PaperIconButton
      {...touch}
      icon={() => face}
      role={on === undefined ? "button" : "switch"}
      accessibilityLabel={label}
      aria-checked={on}
      hitSlop={NO_SLOP}
      style={styles.icon}
      contentStyle={[style, styles.face, on && styles.on]}
    />
  );
}

const useStyles = themed((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  outline: { borderColor: colors.hairline },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },

  label: { textAlign: "center" },
  icon: { width: TOUCH, height: TOUCH, margin: 0, borderRadius: radius.control },
  face: { borderRadius: radius.control },
  on: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
}));
