import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, TOUCH, useColors } from "@/styles/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Whatever can be tapped: big enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH },
        pressed && { backgroundColor: colors.pressed },
        style,
        pressed && { opacity: 0.75 },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
