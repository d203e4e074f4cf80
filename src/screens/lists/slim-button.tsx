import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { iconSize, radius, space, useColors } from "@/styles/theme";

interface Props extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon?: LucideIcon;
}

/** A control that must not outweigh the rows under it. */
export function SlimButton({ label, icon: Icon, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable {...props} style={styles.button}>
      <Text size="small" muted>
        {label}
      </Text>
      {Icon && (
        <View>
          <Icon size={iconSize.small} color={colors.muted} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    flexShrink: 1,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
