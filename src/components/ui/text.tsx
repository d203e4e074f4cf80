import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { font, fontSize, useColors, type Tone } from "@/styles/theme";

interface Props extends TextProps {
  size?: keyof typeof fontSize;
  face?: keyof typeof font;
  muted?: boolean;
  tone?: Tone;
  children: ReactNode;
}

export function Text({
  size = "body",
  face = "regular",
  muted,
  tone,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const plain = muted ? colors.muted : colors.text;
  const color = tone ? colors.ink[tone] : plain;
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...props}
      style={[{ color, fontFamily: font[face], fontSize: fontSize[size], flexShrink: 1 }, style]}
    />
  );
}
