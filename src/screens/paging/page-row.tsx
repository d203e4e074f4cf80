import type { ReactNode } from "react";
import { View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { routingText } from "@/components/action-log";
import { ItemFacts } from "@/components/item-facts";
import { JobState } from "@/components/job-state";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { isOpen, type PageRow } from "@/paging/page";
import { layout } from "@/styles/layout";
import { space, themed, TOUCH } from "@/styles/theme";

interface Props {
  row: PageRow;
  /** The location that the row's heading names. */
  place?: string;
  onPick?: () => void;
  onTakeBack: (jobId: string) => void;
}

/** Open, pending and synced rows are equally high, so that a pick moves no other row. */
export function PageRowView({ row, place, onPick, onTakeBack }: Props): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const { lane } = useCarrel().paging;
  const { page, copies, state } = row;
  const copy = state.kind === "failed" ? state.item : copies[0];

  if (!copy) {
    return (
      <View testID="paging-row" style={[styles.row, layout.lines]}>
        <Text size="large">{page.title || t("common.noTitle")}</Text>
        {page.copies.length > 0 && (
          <Text size="small" muted>
            {t("paging.noCopy")}
          </Text>
        )}
      </View>
    );
  }

  const pickButton = onPick && copies.length > 0 && (
    <Button guard testID="paging-check-in" label={t("list.checkIn")} onPress={onPick} />
  );
  return (
    <View testID="paging-row" style={styles.row}>
      <ItemFacts item={copy} withStatus={false} withLocation={copy.location !== place} />
      {state.kind === "failed" && (
        <JobState lane={lane} jobId={state.jobId} problem={state.problem} />
      )}
      {(state.kind !== "failed" || pickButton) && (
        <View style={[layout.wrap, styles.strip]}>
          <View style={[layout.facts, styles.state]}>
            {!isOpen(row) && <Pill tone="good" label={t("paging.picked")} />}
            {state.kind === "pending" && <Pill tone="info" label={t("sync.pending")} />}
            {state.kind === "synced" && (
              <>
                <Pill tone="good" label={t("sync.synced")} />
                <Text face="medium">{routingText(state.routing, words)}</Text>
              </>
            )}
            {isOpen(row) && copies.length > (state.kind === "open" ? 1 : 0) && (
              <Pill tone="neutral" label={t("paging.copies", { count: copies.length })} />
            )}
          </View>
          {isOpen(row) && pickButton}
          {state.kind === "pending" && (
            <Button
              guard
              testID="paging-take-back"
              label={t("paging.takeBack")}
              onPress={() => onTakeBack(state.jobId)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  // The line tells which title a button belongs to.
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  strip: { minHeight: TOUCH + space.xs },
  state: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
