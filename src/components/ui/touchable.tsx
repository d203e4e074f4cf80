import type { ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { DISABLED_OPACITY, TOUCH, useColors } from "@/styles/theme";

export interface TouchableProps extends AccessibilityProps {
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const THUMB_SIZED = { minHeight: TOUCH, minWidth: TOUCH };

/** Whatever can be tapped: big enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactNode {
  const { pressed } = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      {...props}
      style={[THUMB_SIZED, props.disabled && { opacity: DISABLED_OPACITY }, style]}
    >
      {/* Paper takes exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
