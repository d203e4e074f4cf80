import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { problemOf } from "@/problems/problem";
import { layout } from "@/styles/layout";
import { space, themed } from "@/styles/theme";

/** It stands in for the whole app, so it uses none of the app's providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  const words = useWords();

  async function goHome(): Promise<void> {
    router.replace("/");
    await retry();
  }

  return (
    <View style={styles.screen}>
      <View style={[layout.rail, layout.stack]}>
        <Text role="alert" size="large">
          {words.t("start.crashed")}
        </Text>
        <Text muted>{words.problem(problemOf(error))}</Text>
        <Button look="accent" label={words.t("start.goHome")} onPress={() => void goHome()} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, justifyContent: "center", padding: space.xl, backgroundColor: colors.page },
}));
