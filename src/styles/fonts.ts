import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { font } from "@/styles/theme";

export const FONT_FILES = {
  [font.regular]: Inter_400Regular,
  [font.medium]: Inter_500Medium,
  [font.mono]: JetBrainsMono_400Regular,
};
