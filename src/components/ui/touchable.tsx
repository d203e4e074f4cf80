import type { ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { TapCatch, usePress, type Guard } from "@/components/ui/press-guard";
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

/** What makes any of Paper's pressables ours: the guard, a thumb's size and the colour of a press. */
export function useTouch({ style, onPress, guard, ...props }: Omit<TouchableProps, "children">) {
  const { pressed } = useColors();
  const press = usePress(onPress, guard, props.disabled);
  return {
    role: "button" as const,
    borderless: true,
    rippleColor: pressed,
    underlayColor: pressed,
    ...props,
    ...press,
    ...AT_ONCE,
    style: [THUMB_SIZED, props.disabled && { opacity: DISABLED_OPACITY }, style],
  };
}

/** Whatever can be tapped: big enough for a thumb, and it shows that it was pressed. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const touch = useTouch(props);
  return (
    <TouchableRipple {...touch}>
      {/* Paper takes exactly one child. */}
      <>
        {children}
        {touch.disabled && <TapCatch />}
      </>
    </TouchableRipple>
  );
}
