import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Routing } from "@/catalog/item";
import type { Action, Outcome } from "@/circulation/action";
import { ItemFacts } from "@/components/item-facts";
import { LongList } from "@/components/ui/long-list";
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
  switch (outcome.kind) {
    case "pending":
      return words.t("scanner.lookingUp");
    case "checkedIn":
      return routingText(outcome.routing, words);
    case "checkedOut":
      return outcome.dueDate
        ? words.t("checkOut.due", { date: words.date(outcome.dueDate) })
        : words.t("checkOut.noDueDate");
    case "counted":
      return words.t("countUse.count", { count: outcome.count });
    default:
      return words.problem(outcome.problem);
  }
}

export function cueOf(outcome: Outcome): Extract<Cue, "added" | "attention" | "failed"> {
  if (outcome.kind === "failed") return "failed";
  return outcome.kind === "checkedIn" && outcome.routing.kind !== "shelve" ? "attention" : "added";
}

const TONES = { added: "good", attention: "warning", failed: "bad" } as const;

export function CardFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View testID="action-card" style={useStyles().card}>
      {children}
    </View>
  );
}

export function ActionCard({ action: { item, barcode, outcome } }: { action: Action }): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const tone: Tone = outcome.kind === "pending" ? "neutral" : TONES[cueOf(outcome)];
  const isPatronCard = outcome.kind === "failed" && outcome.problem.code === "patronCard";
  return (
    <CardFrame>
      <Text
        size="large"
        face="medium"
        tone={tone}
        style={[styles.verdict, { backgroundColor: useColors().tint[tone] }]}
      >
        {outcomeText(outcome, words)}
      </Text>
      {/* After a check-out, the status that was read before it is no longer true. */}
      <ItemFacts
        item={item}
        barcode={isPatronCard ? "" : barcode}
        withStatus={outcome.kind !== "checkedOut"}
      />
    </CardFrame>
  );
}

/** Says the newest outcome to a screen reader. */
export function LatestOutcome({ log }: { log: Action[] }): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const latest = log.find(({ outcome }) => outcome.kind !== "pending");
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
