import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "@/circulation/action";
import {
  checkInCandidates,
  planCheckIn,
  type Candidate,
  type CheckInPlan,
} from "@/circulation/list-check-in";
import { ItemFacts } from "@/components/item-facts";
import { onBackKey } from "@/components/ui/back-key";
import { Button } from "@/components/ui/button";
import { Card, GroupLabel, SwitchRow } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Failure, Notice } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useServerRead } from "@/components/use-server-read";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { Entry } from "@/lists/work-list";
import { ActionCard } from "@/components/action-log";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

interface Props {
  listId: string;
  entries: Entry[];
  onCancel: () => void;
  onDone: () => void;
}

/** Reads the selected items, asks, and then checks them in. */
export function ListCheckIn({ listId, entries, onCancel, onDone }: Props): ReactNode {
  const { t } = useWords();
  const { library, lists } = useCarrel();
  const [includeAway, setIncludeAway] = useState(false);
  const [log, setLog] = useState<Action[]>([]);
  const [total, setTotal] = useState<number | null>(null);
  const reading = useServerRead(["check-in plan", listId], (watch) =>
    planCheckIn(library, entries, watch),
  );
  const checking = useTask((candidates: Candidate[], { signal }) => {
    setTotal(candidates.length);
    return checkInCandidates(
      lists,
      library,
      { listId, candidates },
      {
        signal,
        onAction: (action) => setLog((old) => [...old, action]),
      },
    );
  });
  const leave = total === null ? onCancel : onDone;
  useEffect(() => onBackKey(leave), [leave]);

  if (total !== null) {
    const failures = log.filter(({ outcome }) => outcome.kind === "failed");
    const done = log.length - failures.length;
    const footer = checking.running ? (
      <Button grow label={t("checkIn.stop")} onPress={checking.cancel} />
    ) : (
      <Button grow look="accent" label={t("common.done")} onPress={onDone} />
    );
    return (
      <Screen title={t("home.checkIn")} onBack={leave} footer={footer}>
        <View style={layout.toolbar}>
          <ProgressLine
            progress={{ done: log.length, total }}
            label={t("checkIn.finished", { done, total })}
          />
          {!checking.running && log.length < total && (
            <Notice tone="warning" text={t("checkIn.stopped", { count: total - log.length })} />
          )}
          <Failure problem={checking.problem} />
        </View>
        <LongList
          data={failures.concat(log.filter(({ outcome }) => outcome.kind !== "failed"))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ActionCard action={item} />}
        />
      </Screen>
    );
  }

  const plan = reading.result;
  const chosen = plan ? plan.ready.concat(includeAway ? plan.away : []) : [];
  const footer = (
    <>
      <Button grow label={t("common.cancel")} onPress={onCancel} />
      <Button
        grow
        testID="confirm"
        look="accent"
        label={t("list.checkIn")}
        disabled={chosen.length === 0}
        onPress={() => checking.run(chosen)}
      />
    </>
  );
  return (
    <Screen title={t("home.checkIn")} onBack={leave} footer={footer}>
      <View style={layout.toolbar}>
        {reading.reading && <Text>{t("checkIn.reading")}</Text>}
        {reading.state}
        {plan && <Text size="large">{t("checkIn.ready", { count: chosen.length })}</Text>}
      </View>
      {plan && <Exceptions plan={plan} includeAway={includeAway} onIncludeAway={setIncludeAway} />}
    </Screen>
  );
}

interface ExceptionsProps {
  plan: CheckInPlan;
  includeAway: boolean;
  onIncludeAway: (include: boolean) => void;
}

function Exceptions({
  plan: { away, impossible },
  includeAway,
  onIncludeAway,
}: ExceptionsProps): ReactNode {
  const { t } = useWords();
  const header = away.length > 0 && (
    <View style={layout.toolbar}>
      <Notice tone="warning" text={t("checkIn.away")} />
      <Card>
        <SwitchRow label={t("checkIn.include")} value={includeAway} onChange={onIncludeAway} />
      </Card>
    </View>
  );
  return (
    <LongList
      data={[...away, ...impossible]}
      ListHeaderComponent={header || null}
      renderItem={({ item: row }) =>
        "outcome" in row ? (
          <>
            {row === impossible[0] && (
              <View style={layout.toolbar}>
                <GroupLabel>{t("checkIn.impossible")}</GroupLabel>
              </View>
            )}
            <ActionCard action={row} />
          </>
        ) : (
          <View testID="away-row" style={layout.listRow}>
            <ItemFacts item={row.item} />
          </View>
        )
      }
    />
  );
}
