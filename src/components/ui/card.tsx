import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Divider, List, Card as PaperCard, Switch } from "react-native-paper";
import { TapCatch } from "@/components/ui/press-guard";
import { Text } from "@/components/ui/text";
import { useTouch, type TouchableProps } from "@/components/ui/touchable";
import { layout } from "@/styles/layout";
import { fontSize, iconSize, radius, space, themed, TOUCH, useColors } from "@/styles/theme";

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
      <PaperCard mode="outlined" style={styles.card}>
        <View role={role} aria-label={role && label} style={styles.rows}>
          {Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <View key={child.key}>
                {index > 0 && <Divider bold />}
                {child}
              </View>
            ))}
        </View>
      </PaperCard>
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

export function Row(props: RowProps): ReactNode {
  const styles = useStyles();
  if (props.onPress) return <PressableRow {...props} />;
  // A screen reader would call Paper's row dimmed when it has nothing to press.
  return (
    <View testID={props.testID} style={styles.row}>
      {props.leading}
      <View style={[layout.fill, layout.lines]}>
        <Text size="large">{props.label}</Text>
        {props.detail ? <Text muted>{props.detail}</Text> : null}
      </View>
    </View>
  );
}

function PressableRow({ label, detail, leading, mark, ...props }: RowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const touch = useTouch({ ...props, style: styles.bare });
  const trailing = (
    <>
      {mark === "opens" && <ChevronRight size={iconSize.normal} color={colors.muted} />}
      {mark === "chosen" && <Check size={iconSize.normal} color={colors.text} />}
      {touch.disabled && <TapCatch />}
    </>
  );
  return (
    <List.Item
      {...touch}
      title={label}
      titleNumberOfLines={0}
      titleMaxFontSizeMultiplier={2}
      titleStyle={styles.title}
      description={detail}
      descriptionNumberOfLines={0}
      descriptionMaxFontSizeMultiplier={2}
      descriptionStyle={styles.detail}
      containerStyle={styles.row}
      contentStyle={[layout.fill, layout.lines, styles.words]}
      left={() => leading}
      right={() => trailing}
    />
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
  disabled,
}: ChoiceProps<Value> & { disabled?: boolean }): ReactNode {
  return (
    <Card label={label} role="radiogroup">
      {options.map((option) => (
        <Row
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          disabled={disabled}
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
  leading,
}: Required<Omit<ChoiceProps<boolean>, "options">> & Pick<RowProps, "leading">): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // React Native Web colours the knob of a switch that is on through a prop of its own.
  const knob = { thumbColor: colors.knob, activeThumbColor: colors.knob };
  return (
    <View style={styles.row}>
      {leading}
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
  card: { borderRadius: radius.control, borderColor: colors.hairline },
  rows: { borderRadius: radius.control, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH + space.xs,
    marginVertical: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  bare: { paddingVertical: 0, paddingRight: 0 },
  words: { paddingLeft: 0 },
  title: { fontSize: fontSize.large },
  detail: { fontSize: fontSize.body },
}));
