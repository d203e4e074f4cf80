import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { layout } from "@/styles/layout";
import { radius, space, themed } from "@/styles/theme";

interface Props<Value> {
  options: { value: Value; label: string; figure?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Paper's segmented buttons cut their labels to one line. */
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
          style={[styles.tab, option.figure !== undefined && layout.grow]}
        >
          <View style={[styles.face, option.value === value && styles.chosen]}>
            {option.figure && (
              <Text size="large" face="medium" style={styles.label}>
                {option.figure}
              </Text>
            )}
            <Text muted={option.value !== value} style={styles.label}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tabs: { flexDirection: "row", flexWrap: "wrap", flexGrow: 1, flexShrink: 1 },
  // A thumb gets the whole height, and the eye a slimmer shape.
  tab: { maxWidth: "100%", paddingVertical: space.xs, borderRadius: radius.control },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: colors.raised, borderColor: colors.hairline },
  label: { textAlign: "center" },
}));
