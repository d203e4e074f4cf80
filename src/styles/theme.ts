import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 8, surface: 12 };
export const fontSize = { small: 12, body: 14, large: 16, result: 20, count: 32 };
export const iconSize = { small: 16, normal: 20, large: 24 };
export const font = { regular: "Inter", medium: "Inter-Medium", mono: "JetBrainsMono" };
export const TOUCH = 44;
export const CONTENT_WIDTH = 720;
export const DISABLED_OPACITY = 0.5;

/** Green, amber, red and blue mean status and nothing else. */
export type Tone = "neutral" | "good" | "warning" | "bad" | "info";

const light = {
  isDark: false,
  page: "#fffefc",
  card: "#faf8f4",
  raised: "#f4f1ec",
  hairline: "#d1d1d8",
  track: "#e4dfd4",
  outline: "#85858f",
  text: "#26262b",
  muted: "#55555e",
  accent: "#c69700",
  onAccent: "#1e1e23",
  danger: "#b3261e",
  onDanger: "#ffffff",
  pressed: "rgba(38, 38, 43, 0.1)",
  backdrop: "rgba(20, 20, 24, 0.5)",
  floating: "0 2px 12px rgba(20, 20, 24, 0.28)",
  camera: "#141418",
  knob: "#ffffff",
  ink: { neutral: "#55555e", good: "#17622f", warning: "#7a4a00", bad: "#a3201a", info: "#1c5499" },
  tint: {
    neutral: "#efebe4",
    good: "#e0f1e3",
    warning: "#fcebc8",
    bad: "#fce4e1",
    info: "#e1ecfa",
  },
};

export type Colors = typeof light;

const dark: Colors = {
  isDark: true,
  page: "#1e1e23",
  card: "#25262c",
  raised: "#32343b",
  hairline: "#414149",
  track: "#3b3d43",
  outline: "#7c7c87",
  text: "#f4f4f6",
  muted: "#b6b6bf",
  accent: "#5aa0ee",
  onAccent: "#14141a",
  danger: "#f2938c",
  onDanger: "#14141a",
  pressed: "rgba(244, 244, 246, 0.12)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  floating: "0 0 0 1px #414149, 0 2px 14px rgba(0, 0, 0, 0.7)",
  camera: "#101013",
  knob: "#f4f4f6",
  ink: { neutral: "#c4c4cc", good: "#8fdca4", warning: "#f5c96b", bad: "#ffaaa3", info: "#a5cbfa" },
  tint: {
    neutral: "#32343b",
    good: "#203a29",
    warning: "#40341a",
    bad: "#482625",
    info: "#22344c",
  },
};

/** For the app's root, which hands them down in Paper's theme: no row listens to the system itself. */
export function useSystemColors(): Colors {
  return useColorScheme() === "dark" ? dark : light;
}

export function useColors(): Colors {
  return useTheme().dark ? dark : light;
}

/** Builds a file's styles once for light and once for dark, and gives the hook that picks. */
export function themed<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const inLight = build(light);
  const inDark = build(dark);
  return function useStyles() {
    return useColors() === dark ? inDark : inLight;
  };
}
