import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import { useColors } from "@/styles/theme";
import { useSession } from "@/carrel/session";
import { SignedInContext } from "@/carrel/use-carrel";

export function StaffShell(): ReactNode {
  const { t } = useWords();
  const session = useSession();
  const contentStyle = { backgroundColor: useColors().page };
  if (session.phase !== "signedIn") return null;
  return (
    <SignedInContext value={session}>
      <Banner value={session.server ? null : t("common.demoBanner")}>
        <Stack screenOptions={{ headerShown: false, contentStyle }} />
      </Banner>
    </SignedInContext>
  );
}
