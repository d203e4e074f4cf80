import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ThemeProvider } from "react-native-paper";
import { Button } from "@/components/ui/button";
import { EmptyLine, Failure } from "@/components/ui/notice";
import { TapShield } from "@/components/ui/press-guard";
import { Screen } from "@/components/ui/screen";
import { markLanguage } from "@/i18n/mark-language";
import { useWords } from "@/i18n/use-words";
import { FONT_FILES } from "@/styles/fonts";
import { paperTheme } from "@/styles/paper-theme";
import { useColors, useSystemColors } from "@/styles/theme";
import { leave, resume, startApp, useSession } from "@/carrel/session";

void preventAutoHideAsync();

export function AppShell(): ReactNode {
  const colors = useSystemColors();
  const { language } = useWords();
  const theme = paperTheme(colors);
  const phase = useSession((session) => session.phase);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = phase !== "starting" && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (useSession.getState().phase === "starting") void startApp();
  }, []);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);
  useEffect(() => markLanguage(language), [language]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <KeyboardProvider>
        <ThemeProvider theme={theme}>
          <StatusBar />
          {ready && <Routes />}
          <TapShield />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Routes(): ReactNode {
  const { t } = useWords();
  const session = useSession();
  const contentStyle = { backgroundColor: useColors().page };
  if (session.phase === "waiting" || session.phase === "broken") {
    return (
      <Screen scroll title={t("common.appName")} onBack={null}>
        {session.phase === "waiting" ? (
          <EmptyLine>{t(`start.${session.obstacle}`)}</EmptyLine>
        ) : (
          <>
            <Failure problem={session.problem} onRetry={() => void resume()} />
            <Button label={t("settings.switchUser")} onPress={() => void leave()} />
          </>
        )}
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Protected guard={session.phase === "signedIn"}>
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
      <Stack.Protected guard={session.phase === "signedOut"}>
        <Stack.Screen name="connect" />
      </Stack.Protected>
    </Stack>
  );
}
