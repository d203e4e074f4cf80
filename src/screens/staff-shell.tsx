import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useColors } from "@/styles/theme";
import { useSession } from "@/workspace/session";
import { SignedInContext } from "@/workspace/use-workspace";

export function StaffShell(): ReactNode {
  const session = useSession();
  const contentStyle = { backgroundColor: useColors().page };
  if (session.phase !== "signedIn") return null;
  return (
    <SignedInContext value={session}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </SignedInContext>
  );
}
