import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, TOUCH, useColors } from "@/styles/theme";

interface CardProps {
  label?: string;
  help?: string;
  role?: "menu" | "radiogroup";
  children: ReactNode;
}

/** Related rows in one border, split by hairlines. */
export function Card({ label, help, role, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label && <GroupLabel>{label}</GroupLabel>}
      <View role={role} aria-label={role && label} style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View key={child.key} style={index > 0 && styles.divided}>
              {child}
            </View>
          ))}
      </View>
      {help && (
        <Text size="small" muted>
          {help}
        </Text>
      )}
    </View>
  );
}

export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} size="small" face="medium" muted>
      {children}
    </Text>
  );
}

interface RowProps extends Omit<TouchableProps, "children"> {
  label: string;
  detail?: string;
  leading?: ReactNode;
  /** A chevron means that the row opens something; a tick, that it is the chosen one. */
  mark?: "opens" | "chosen" | null;
}

export function Row({ label, detail, leading, mark, ...props }: RowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {leading}
      <View style={[layout.fill, layout.lines]}>
        <Text size="large">{label}</Text>
        {detail ? <Text muted>{detail}</Text> : null}
      </View>
      {mark === "opens" && <ChevronRight size={iconSize.normal} color={colors.muted} />}
      {mark === "chosen" && <Check size={iconSize.normal} color={colors.text} />}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceCard<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Card label={label} role="radiogroup">
      {options.map((option) => (
        <Row
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          mark={option.value === value ? "chosen" : null}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}

export function SwitchRow({
  label,
  value,
  onChange,
}: Required<Omit<ChoiceProps<boolean>, "options">>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // React Native Web colours the knob of a switch that is on through a prop of its own.
  const knob = { thumbColor: colors.knob, activeThumbColor: colors.knob };
  return (
    <View style={styles.row}>
      <Text size="large" style={layout.fill} onPress={() => onChange(!value)}>
        {label}
      </Text>
      <Switch
        {...knob}
        // A phone's switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  section: { gap: space.sm },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
