import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { radius, space, themed } from "@/styles/theme";

interface Props<Value> {
  options: { value: Value; label: string; figure?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.chosen]}
        >
          {option.figure && (
            <Text size="large" face="medium" style={styles.label}>
              {option.figure}
            </Text>
          )}
          <Text muted={option.value !== value} style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tabs: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: colors.page, borderColor: colors.outline },
  label: { textAlign: "center" },
}));
