import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Routing } from "@/catalog/item";
import type { Action, Outcome } from "@/circulation/action";
import { ItemFacts } from "@/components/item-facts";
import { LongList } from "@/components/ui/long-list";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { Cue } from "@/scanning/feedback/cue";
import { layout } from "@/styles/layout";
import { radius, space, themed, useColors, type Tone } from "@/styles/theme";

export function routingText(routing: Routing, { t }: Words): string {
  if (routing.kind === "shelve") return t("routing.shelve", routing);
  if (routing.kind !== "transit") return t(`routing.${routing.kind}`);
  const key = routing.forHold ? "holdTransit" : "transit";
  return routing.place === null
    ? t(`routing.${key}`)
    : t(`routing.${key}To`, { place: routing.place });
}

function outcomeText(outcome: Outcome, words: Words): string {
  const { t } = words;
  switch (outcome.kind) {
    case "pending":
      return t("scanner.lookingUp");
    case "checkedIn":
      return routingText(outcome.routing, words);
    case "checkedOut":
      return outcome.dueDate
        ? t("checkOut.due", { date: words.date(outcome.dueDate) })
        : t("checkOut.noDueDate");
    case "queued":
      return t("sync.pending");
    case "counted":
      return t("countUse.count", { count: outcome.count });
    case "repeat":
      return t("countUse.againTitle");
    case "picked":
      return t("paging.picked");
    default:
      return words.problem(outcome.problem);
  }
}

function toneOf(outcome: Outcome): Tone {
  if (outcome.kind === "pending" || outcome.kind === "queued") return "neutral";
  if (outcome.kind === "failed")
    return outcome.problem.code === "alreadyPicked" ? "warning" : "bad";
  const isUnusual = outcome.kind === "checkedIn" && outcome.routing.kind !== "shelve";
  return isUnusual || outcome.kind === "repeat" ? "warning" : "good";
}

export function cueOf(outcome: Outcome): Cue {
  switch (outcome.kind) {
    case "failed":
      return outcome.problem.code === "alreadyPicked" ? "duplicate" : "failed";
    case "queued":
      // A use that is not waiting is told only when its open question is scanned again.
      return outcome.waiting ? "waiting" : "duplicate";
    case "repeat":
      return "duplicate";
    case "checkedIn":
      if (outcome.routing.kind !== "shelve") return "attention";
      return outcome.repeated ? "duplicate" : "added";
    default:
      return "added";
  }
}

export function CardFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View testID="action-card" style={useStyles().card}>
      {children}
    </View>
  );
}

export function Verdict({ tone, text }: { tone: Tone; text: string }): ReactNode {
  const tint = { backgroundColor: useColors().tint[tone] };
  return (
    <Text size="large" face="medium" tone={tone} style={[useStyles().verdict, tint]}>
      {text}
    </Text>
  );
}

interface CardProps {
  action: Action;
  /** Stands under the verdict, such as the answers to a question. */
  children?: ReactNode;
}

export function ActionCard({ action: { item, barcode, outcome }, children }: CardProps): ReactNode {
  const words = useWords();
  return (
    <CardFrame>
      <Verdict tone={toneOf(outcome)} text={outcomeText(outcome, words)} />
      {outcome.kind === "checkedIn" && outcome.repeated && (
        <Text muted>{words.t("checkIn.again")}</Text>
      )}
      {children}
      {/* After a check-out, the status that was read before it is no longer true. */}
      {(item || barcode !== "") && (
        <ItemFacts item={item} barcode={barcode} withStatus={outcome.kind !== "checkedOut"} />
      )}
    </CardFrame>
  );
}

export function ActionNotice({
  action,
  onDismiss,
}: {
  action: Action;
  onDismiss: () => void;
}): ReactNode {
  const { item, barcode, outcome } = action;
  const text = outcomeText(outcome, useWords());
  return (
    <Notice
      tone={toneOf(outcome)}
      text={text}
      detail={item?.title || barcode || undefined}
      onDismiss={onDismiss}
    />
  );
}

/** Says the newest outcome to a screen reader. */
export function LatestOutcome({ log }: { log: Action[] }): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const latest = log.find(({ outcome }) =>
    outcome.kind === "queued" ? outcome.waiting : outcome.kind !== "pending",
  );
  const text = latest
    ? `${outcomeText(latest.outcome, words)}. ${latest.item?.title ?? latest.barcode}`
    : null;
  useAnnouncement(text, latest?.id);
  return (
    <View role="status" style={styles.unseen}>
      {text && <View role="img" aria-label={text} />}
    </View>
  );
}

interface LogProps {
  log: Action[];
  empty: string;
  header?: ReactElement | null;
}

export function ActionLog({ log, empty, header }: LogProps): ReactNode {
  return (
    <View style={layout.fill}>
      <LatestOutcome log={log} />
      <LongList
        topKey={log[0]?.id}
        ListHeaderComponent={header}
        data={log}
        empty={empty}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ActionCard action={item} />}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: space.sm,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  verdict: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.control },
  unseen: { height: space.xs },
}));
