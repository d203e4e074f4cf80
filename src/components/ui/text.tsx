import type { ReactNode } from "react";
import { Text as PlainText, type TextProps } from "react-native";
import { font, fontSize, useColors, type Tone } from "@/styles/theme";

interface Props extends TextProps {
  size?: keyof typeof fontSize;
  face?: keyof typeof font;
  muted?: boolean;
  tone?: Tone;
}

/** Paper's own takes a quarter longer to draw, and every row of a list holds several. */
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
    <PlainText
      maxFontSizeMultiplier={2}
      {...props}
      style={[{ color, fontFamily: font[face], fontSize: fontSize[size], flexShrink: 1 }, style]}
    />
  );
}
