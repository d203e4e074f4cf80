import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useCarrel } from "@/carrel/use-carrel";
import {
  chosenItems,
  ListCheckInRun,
  type Asking,
  type Checking,
} from "@/circulation/list-check-in";
import { ActionCard } from "@/components/action-log";
import { ItemFacts } from "@/components/item-facts";
import { onBackKey } from "@/components/ui/back-key";
import { Button } from "@/components/ui/button";
import { Card, GroupLabel, SwitchRow } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Failure, Notice } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Entry } from "@/lists/work-list";
import { useAwake } from "@/scanning/use-awake";
import { layout } from "@/styles/layout";

interface Props {
  listId: string;
  entries: readonly Entry[];
  onCancel: () => void;
  onDone: () => void;
}

/** Reads the selected items, asks, and then checks them in. */
export function ListCheckIn({ listId, entries, onCancel, onDone }: Props): ReactNode {
  const { t } = useWords();
  const { library, lists } = useCarrel();
  const [run] = useState(() => {
    const items = entries.map(({ item }) => item);
    return new ListCheckInRun(lists, library, listId, items);
  });
  const state = useStore(run.state);
  useEffect(() => {
    void run.read();
    return () => run.stop();
  }, [run]);

  const isRunning = state.step === "checking" && state.pace !== "ended";
  useAwake(isRunning || (state.step === "reading" && !state.problem));

  // During a run, Back only stops it: the routing cards are shown nowhere else.
  const close = state.step === "checking" ? onDone : onCancel;
  const leave = isRunning ? () => run.stop() : close;
  const leaveByKey = useEffectEvent(leave);
  useEffect(() => onBackKey(() => leaveByKey()), []);

  if (state.step === "checking") return <Outcomes state={state} onLeave={leave} />;

  const count = state.step === "asking" ? chosenItems(state).length : 0;
  const footer = (
    <>
      <Button grow guard label={t("common.cancel")} onPress={onCancel} />
      <Button
        grow
        guard={state.step}
        testID="confirm"
        look="accent"
        label={t("list.checkIn")}
        disabled={count === 0}
        onPress={() => void run.confirm()}
      />
    </>
  );
  return (
    <Screen title={t("home.checkIn")} onBack={leave} footer={footer}>
      <View style={layout.toolbar}>
        {state.step === "asking" && <Text size="large">{t("checkIn.ready", { count })}</Text>}
        {state.step === "reading" && !state.problem && (
          <ProgressLine progress={state.progress} label={t("checkIn.reading")} />
        )}
        {state.step === "reading" && (
          <Failure problem={state.problem} onRetry={() => void run.read()} />
        )}
      </View>
      {state.step === "asking" && (
        <PlannedItems state={state} onIncludeAway={(include) => run.includeAway(include)} />
      )}
    </Screen>
  );
}

interface PlanProps {
  state: Asking;
  onIncludeAway: (include: boolean) => void;
}

function PlannedItems({ state, onIncludeAway }: PlanProps): ReactNode {
  const { t } = useWords();
  const { away, impossible, ready, includeAway } = state;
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
      data={[...away, ...impossible, ...ready]}
      ListHeaderComponent={header || null}
      keyExtractor={({ id }) => id}
      renderItem={({ item: row, index }) => (
        <>
          {(row === impossible[0] || (row === ready[0] && index > 0)) && (
            <View style={layout.toolbar}>
              <GroupLabel>{t("outcome" in row ? "checkIn.impossible" : "checkIn.toDo")}</GroupLabel>
            </View>
          )}
          {"outcome" in row ? (
            <ActionCard action={row} />
          ) : (
            <View testID={index < away.length ? "away-row" : "ready-row"} style={layout.listRow}>
              <ItemFacts item={row} />
            </View>
          )}
        </>
      )}
    />
  );
}

function Outcomes({ state, onLeave }: { state: Checking; onLeave: () => void }): ReactNode {
  const { t } = useWords();
  const { pace, total, failures, done, problem } = state;
  const tried = failures.length + done.length;
  const hasEnded = pace === "ended";
  const notices = (
    <>
      {hasEnded && tried < total && (
        <Notice tone="warning" text={t("checkIn.stopped", { count: total - tried })} />
      )}
      <Failure problem={problem} />
    </>
  );
  const footer = (
    <Button
      grow
      guard={pace}
      look={hasEnded ? "accent" : "outline"}
      label={t(hasEnded ? "common.done" : "checkIn.stop")}
      busy={pace === "stopping"}
      onPress={onLeave}
    />
  );
  return (
    <Screen title={t("home.checkIn")} onBack={onLeave} notices={notices} footer={footer}>
      <View style={layout.toolbar}>
        <ProgressLine
          progress={{ done: tried, total }}
          label={t("checkIn.finished", { done: done.length, total })}
        />
      </View>
      <LongList
        data={failures.concat(done)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ActionCard action={item} />}
      />
    </Screen>
  );
}
