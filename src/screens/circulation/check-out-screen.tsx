import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import type { Outcome } from "@/circulation/action";
import { CheckOutSession } from "@/circulation/check-out";
import { Scanner } from "@/components/scanner/scanner";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import { DEMO_ITEM_SAMPLES, DEMO_PATRON_SAMPLES } from "@/library/demo/demo-samples";
import type { Patron } from "@/library/library-api";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { useInView } from "@/scanning/use-in-view";
import { ActionLog, cueOf } from "@/components/action-log";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

export function CheckOutScreen(): ReactNode {
  const { t } = useWords();
  const { library } = useCarrel();
  const play = useFeedback();
  const [session] = useState(() => new CheckOutSession(library));
  const { patron, doubt, log } = useStore(session.state);

  const focused = useIsFocused();
  const inView = useInView();
  useEffect(() => (focused ? () => session.finish() : undefined), [session, focused]);
  useEffect(() => {
    if (inView) session.finishIfIdle();
  }, [session, inView]);

  function sound(outcome: Outcome | null): void {
    if (outcome) play(cueOf(outcome));
  }

  const header = patron && (
    <View style={layout.toolbar}>
      <PatronLine patron={patron} onDone={() => session.finish()} />
      {doubt && (
        <>
          <Notice tone="warning" text={t("checkOut.doubt")} />
          <View style={layout.wrap}>
            <Button grow label={t("checkOut.samePatron")} onPress={() => session.keepPatron()} />
            <Button
              grow
              label={t("checkOut.nextPatron")}
              onPress={() => void session.nextPatron().then(sound)}
            />
          </View>
        </>
      )}
    </View>
  );

  return (
    <Scanner
      title={t("home.checkOut")}
      samples={patron ? DEMO_ITEM_SAMPLES : DEMO_PATRON_SAMPLES}
      onScan={(spellings) => void session.scan(spellings).then(sound)}
    >
      <ActionLog
        header={header}
        log={log}
        empty={t(patron ? "checkOut.scanItems" : "checkOut.scanPatron")}
      />
    </Scanner>
  );
}

function PatronLine({ patron, onDone }: { patron: Patron; onDone: () => void }): ReactNode {
  const { t, date, language } = useWords();
  const blocks = patron.blocks.map((block) =>
    block.kind === "blocked"
      ? t("checkOut.blocked", block)
      : t("checkOut.expired", { date: date(block.on) }),
  );
  const amount = patron.moneyOwed.toLocaleString(language, { minimumFractionDigits: 2 });
  useAnnouncement([patron.name, ...blocks].join(". "));
  return (
    <View style={layout.row}>
      <View testID="patron" role="status" style={[layout.fill, layout.facts]}>
        <Text size="large" face="medium">
          {patron.name}
        </Text>
        {[...new Set(blocks)].map((block) => (
          <Pill key={block} tone="bad" label={block} />
        ))}
        {patron.moneyOwed > 0 && <Pill tone="warning" label={t("checkOut.owes", { amount })} />}
      </View>
      <Button label={t("common.done")} onPress={onDone} />
    </View>
  );
}
