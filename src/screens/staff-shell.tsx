import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useSession, type SignedIn } from "@/carrel/session";
import { SignedInContext, useCarrel } from "@/carrel/use-carrel";
import { Banner } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import type { Feature } from "@/library/server-profile";
import { useAwake } from "@/scanning/use-awake";
import { useColors } from "@/styles/theme";

/** What a grey tile shuts. No link or reload leads there either. */
const GATES: { feature: Feature; routes: string[] }[] = [
  { feature: "paging", routes: ["paging/index", "paging/scan"] },
  { feature: "checkIn", routes: ["check-in"] },
  { feature: "checkOut", routes: ["check-out"] },
  { feature: "countUse", routes: ["count-use"] },
  { feature: "inventory", routes: ["inventory/index", "inventory/new", "inventory/[id]/index"] },
];

const HOUR_MS = 3_600_000;

/** A read is forgotten with its screen, except for those that do no harm when a little old. */
function openReadCache(): QueryClient {
  const cache = new QueryClient({
    defaultOptions: {
      // The library itself decides what is offline and what may be tried again.
      queries: { gcTime: 0, retry: false, networkMode: "always", refetchOnWindowFocus: false },
    },
  });
  cache.setQueryDefaults(["branches"], { gcTime: Infinity, staleTime: HOUR_MS });
  cache.setQueryDefaults(["review files"], { gcTime: Infinity });
  return cache;
}

export function StaffShell(): ReactNode {
  const session = useSession();
  return session.phase === "signedIn" && <Shift session={session} />;
}

/** Lasts as long as one person is signed in, and so does what it has read. */
function Shift({ session }: { session: SignedIn }): ReactNode {
  const { t } = useWords();
  const contentStyle = { backgroundColor: useColors().page };
  const [cache] = useState(openReadCache);
  useEffect(() => () => cache.clear(), [cache]);
  return (
    <SignedInContext value={session}>
      <QueryClientProvider client={cache}>
        <Banner value={session.server ? null : t("common.demoBanner")}>
          <Stack screenOptions={{ headerShown: false, contentStyle }}>
            <Stack.Screen name="index" />
            {GATES.map(({ feature, routes }) => (
              <Stack.Protected key={feature} guard={!session.profile.barriers[feature]}>
                {routes.map((name) => (
                  <Stack.Screen key={name} name={name} />
                ))}
              </Stack.Protected>
            ))}
          </Stack>
          <AwakeWhileDraining />
        </Banner>
      </QueryClientProvider>
    </SignedInContext>
  );
}

/** A phone that locks itself stops the app, and the backlog with it. */
function AwakeWhileDraining(): null {
  useAwake(useStore(useCarrel().queue.state, (state) => state.draining));
  return null;
}
