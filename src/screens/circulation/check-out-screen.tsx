import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import type { Action } from "@/circulation/action";
import { Scanner } from "@/components/scanner/scanner";
import { onBackKey } from "@/components/ui/back-key";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { DEMO_ITEM_SAMPLES, DEMO_PATRON_SAMPLES } from "@/library/demo/demo-samples";
import type { Patron } from "@/library/library-api";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { useInView } from "@/scanning/use-in-view";
import { ActionCard, ActionLog, cueOf } from "@/components/action-log";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

export function CheckOutScreen(): ReactNode {
  const { t } = useWords();
  const { checkOut } = useCarrel();
  const play = useFeedback();
  const { patron, doubt, finishing, lateFailures } = useStore(checkOut.state);
  const { log } = useStore(checkOut.results.state);

  const focused = useIsFocused();
  const inView = useInView();
  useEffect(() => (focused ? () => void checkOut.finish() : undefined), [checkOut, focused]);
  useEffect(() => {
    if (inView) checkOut.finishIfIdle();
  }, [checkOut, inView]);

  // With scans under way, Back waits for them, and stays if one fails.
  const isBusy = log.some(({ outcome }) => outcome.kind === "pending");
  const leaving = useTask(
    () => checkOut.leave(),
    (mayLeave) => mayLeave && router.dismissTo("/"),
  );
  const leave = useEffectEvent(() => leaving.run());
  useEffect(() => (isBusy ? onBackKey(() => leave()) : undefined), [isBusy]);

  function sound(result: Action | Patron | null): void {
    if (!result) return;
    if ("outcome" in result) play(cueOf(result.outcome));
    else play(result.blocks.length > 0 ? "attention" : "added");
  }

  const header = (
    <>
      {patron && (
        <View style={layout.toolbar}>
          <PatronLine patron={patron} finishing={finishing} onDone={() => void checkOut.finish()} />
          {doubt && !finishing && (
            <>
              <Notice tone="warning" text={t("checkOut.doubt")} />
              <View style={layout.wrap}>
                <Button
                  grow
                  guard
                  label={t("checkOut.samePatron")}
                  onPress={() => checkOut.keepPatron()}
                />
                <Button
                  grow
                  guard
                  label={t("checkOut.nextPatron")}
                  onPress={() => void checkOut.nextPatron().then(sound)}
                />
              </View>
            </>
          )}
        </View>
      )}
      {lateFailures.length > 0 && (
        <>
          <View style={layout.toolbar}>
            <Notice
              tone="bad"
              text={t("checkOut.earlier")}
              onDismiss={() => checkOut.dismissLateFailures()}
            />
          </View>
          {lateFailures.map((action) => (
            <ActionCard key={action.id} action={action} />
          ))}
        </>
      )}
    </>
  );

  return (
    <Scanner
      title={t("home.checkOut")}
      samples={patron ? DEMO_ITEM_SAMPLES : DEMO_PATRON_SAMPLES}
      onBack={isBusy ? () => leaving.run() : undefined}
      notices={finishing && isBusy && <Notice tone="info" text={t("checkOut.finishing")} />}
      onScan={(spellings) => void checkOut.scan(spellings).then(sound)}
      onRefuse={(refusal) => checkOut.refuse(refusal)}
    >
      <ActionLog
        header={header}
        log={log}
        empty={t(patron ? "checkOut.scanItems" : "checkOut.scanPatron")}
      />
    </Scanner>
  );
}

interface PatronProps {
  patron: Patron;
  finishing: boolean;
  onDone: () => void;
}

function PatronLine({ patron, finishing, onDone }: PatronProps): ReactNode {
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
      <Button guard={patron.name} label={t("common.done")} busy={finishing} onPress={onDone} />
    </View>
  );
}
