import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { iconSize, useColors } from "@/styles/theme";

/** Leads a row or a heading, and keeps its size beside any length of text. */
export function RowIcon({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  const { muted } = useColors();
  return (
    <View aria-hidden>
      <Icon size={iconSize.normal} color={muted} />
    </View>
  );
}
