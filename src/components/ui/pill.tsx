import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { radius, space, useColors, type Tone } from "@/styles/theme";

export function Pill({ tone, label }: { tone: Tone; label: string }): ReactNode {
  const style = {
    backgroundColor: useColors().tint[tone],
    borderRadius: radius.control,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  };
  return (
    <Text size="small" tone={tone} style={style}>
      {label}
    </Text>
  );
}
