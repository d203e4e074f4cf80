import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { font, radius, type Colors } from "@/styles/theme";

const fonts = configureFonts({
  config: { fontFamily: font.regular, fontWeight: "400", letterSpacing: 0 },
});

export function paperTheme(colors: Colors): MD3Theme {
  return {
    ...MD3LightTheme,
    fonts,
    roundness: radius.control,
    colors: {
      ...MD3LightTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.page,
      surfaceVariant: colors.raised,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.ink.bad,
    },
  };
}
