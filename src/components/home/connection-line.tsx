import { useNetInfo } from "@react-native-community/netinfo";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useSignedIn } from "@/carrel/use-carrel";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { usePreferences } from "@/preferences/preferences";
import { layout } from "@/styles/layout";
import { space, useColors } from "@/styles/theme";

const DOT = { width: space.sm, height: space.sm, borderRadius: space.xs };

/** The library, the person, and whether the phone can reach the library, as far as it knows. */
export function ConnectionLine(): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { server, carrel } = useSignedIn();
  const demoOffline = usePreferences((chosen) => chosen.demoOffline);
  const isOnline = useNetInfo().isConnected !== false && (server !== null || !demoOffline);
  const isHeldUp = useStore(carrel.queue.state, ({ holdUp }) => holdUp?.code === "unreachable");
  const trouble = !isOnline ? t("home.offline") : isHeldUp && t("problem.unreachable");
  const who = server
    ? `${new URL(server.baseUrl).host} · ${server.staffLogin}`
    : t("common.demoBanner");
  return (
    <View testID="connection" style={layout.row}>
      <View style={[DOT, { backgroundColor: colors.ink[trouble ? "warning" : "good"] }]} />
      <Text size="small" muted style={layout.fill}>
        {`${who} · ${trouble || t("home.online")}`}
      </Text>
    </View>
  );
}
