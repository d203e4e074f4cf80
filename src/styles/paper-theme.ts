import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { font, radius, type Colors } from "@/styles/theme";

const fonts = configureFonts({
  config: { fontFamily: font.regular, fontWeight: "400", letterSpacing: 0, lineHeight: undefined },
});

/** Every colour is named, so that none of Paper's purples can show through. */
export function paperTheme(colors: Colors): MD3Theme {
  const { page, card, raised, text, muted, accent, onAccent } = colors;
  return {
    ...MD3LightTheme,
    dark: colors.isDark,
    fonts,
    roundness: radius.control,
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: raised,
      onPrimaryContainer: text,
      inversePrimary: accent,
      secondary: muted,
      onSecondary: page,
      secondaryContainer: raised,
      onSecondaryContainer: text,
      tertiary: muted,
      onTertiary: page,
      tertiaryContainer: raised,
      onTertiaryContainer: text,
      error: colors.ink.bad,
      onError: colors.onDanger,
      errorContainer: colors.tint.bad,
      onErrorContainer: colors.ink.bad,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: colors.track,
      onSurfaceVariant: muted,
      surfaceDisabled: raised,
      onSurfaceDisabled: muted,
      inverseSurface: text,
      inverseOnSurface: page,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      shadow: colors.camera,
      scrim: colors.camera,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}
