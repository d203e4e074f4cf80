import type { ReactNode } from "react";
import { useStore } from "zustand";
import { redoOf } from "@/circulation/action";
import type { Results } from "@/circulation/results";
import { Notice } from "@/components/ui/notice";
import { useWords } from "@/i18n/use-words";

const NAMED = 3;

/** The counts or picks that this device could not save, until staff retry or dismiss them. */
export function UnsavedNotice({ results }: { results: Results }): ReactNode {
  const { t } = useWords();
  const { log } = useStore(results.state);
  const names = log.filter(redoOf).map(({ item, barcode }) => item?.title || barcode || "…");
  if (names.length === 0) return null;
  const more = names.length > NAMED ? [t("common.andMore", { count: names.length - NAMED })] : [];
  return (
    <Notice
      tone="bad"
      text={t("scanner.notSaved", { barcodes: [...names.slice(0, NAMED), ...more].join(", ") })}
      action={{ label: t("common.retry"), onPress: () => void results.redoUnsaved() }}
      onDismiss={() => results.dropUnsaved()}
    />
  );
}
