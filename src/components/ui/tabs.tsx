import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { layout } from "@/styles/layout";
import { radius, space, themed, TOUCH } from "@/styles/theme";

/** More tabs than this take smaller words, to fit a small phone. */
const ROOMY = 2;

interface Props<Value> {
  options: { value: Value; label: string; figure?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface StripProps<Value> extends Props<Value> {
  dense?: boolean;
  onPlace?: (value: Value, left: number) => void;
}

function Strip<Value>({ options, value, onChange, dense, onPlace }: StripProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.tabs, !onPlace && styles.wrapping]}>
      {options.map((option) => (
        <View
          key={String(option.value)}
          onLayout={onPlace && (({ nativeEvent }) => onPlace(option.value, nativeEvent.layout.x))}
          style={[styles.place, option.figure !== undefined && layout.grow]}
        >
          <Touchable
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View
              style={[styles.face, dense && styles.dense, option.value === value && styles.chosen]}
            >
              {option.figure && (
                <Text size="large" face="medium" style={styles.label}>
                  {option.figure}
                </Text>
              )}
              <Text
                size={dense ? "small" : "body"}
                muted={option.value !== value}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

/** Paper's segmented buttons cut their labels to one line. */
export function Tabs<Value>(props: Props<Value>): ReactNode {
  return <Strip {...props} />;
}

/** Tabs that keep to one row. It scrolls sideways when they overflow, and shows the chosen one. */
export function TabRow<Value>(props: Props<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState(new Map<Value, number>());
  const left = lefts.get(props.value) ?? 0;
  useEffect(
    () => scroller.current?.scrollTo({ x: Math.max(0, left - TOUCH), animated: false }),
    [left],
  );
  return (
    <ScrollView
      horizontal
      ref={scroller}
      testID="tab-row"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    >
      <Strip
        {...props}
        dense={props.options.length > ROOMY}
        onPlace={(value, x) => setLefts((known) => new Map(known).set(value, x))}
      />
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  tabs: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap", flexGrow: 1, flexShrink: 1 },
  place: { maxWidth: "100%" },
  // A thumb gets the whole height, and the eye a slimmer shape.
  tab: { flexGrow: 1, paddingVertical: space.xs, borderRadius: radius.control },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  dense: { paddingHorizontal: space.sm - 1 },
  chosen: { backgroundColor: colors.raised, borderColor: colors.hairline },
  label: { textAlign: "center" },
}));
