import type { ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { usePress, type Guard } from "@/components/ui/press-guard";
import { DISABLED_OPACITY, TOUCH, useColors } from "@/styles/theme";

export interface TouchableProps extends AccessibilityProps {
  onPress?: () => void;
  disabled?: boolean;
  /** For a control that deletes, confirms, picks, stops or closes results. */
  guard?: Guard;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const THUMB_SIZED = { minHeight: TOUCH, minWidth: TOUCH };
/** React Native Web would tell of a finger only after 50 ms. */
const AT_ONCE = { delayPressIn: 0 };

/** Whatever can be tapped: big enough for a thumb, and it shows that it was pressed. */
export function Touchable({
  style,
  children,
  onPress,
  guard,
  ...props
}: TouchableProps): ReactNode {
  const { pressed } = useColors();
  const { resting, ...press } = usePress(onPress, guard);
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      {...props}
      {...press}
      {...AT_ONCE}
      disabled={props.disabled || resting}
      style={[THUMB_SIZED, props.disabled && { opacity: DISABLED_OPACITY }, style]}
    >
      {/* Paper takes exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
