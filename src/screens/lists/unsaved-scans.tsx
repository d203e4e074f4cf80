import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useCarrel } from "@/carrel/use-carrel";
import { mainSpelling } from "@/catalog/barcode";
import { Notice } from "@/components/ui/notice";
import { useWords } from "@/i18n/use-words";

/** A list's scans that this device could not store, until staff retry or dismiss them. */
export function UnsavedScans({ listId }: { listId: string }): ReactNode {
  const words = useWords();
  const { scanning } = useCarrel();
  const unsaved = useStore(scanning.state).unsaved.filter((scan) => scan.listId === listId);
  const last = unsaved.at(-1);
  if (!last) return null;
  const barcodes = unsaved.map(({ spellings }) => mainSpelling(spellings)).join(", ");
  return (
    <Notice
      tone="bad"
      text={words.t("scanner.notSaved", { barcodes })}
      detail={words.problem(last.problem)}
      action={{ label: words.t("common.retry"), onPress: () => void scanning.retryUnsaved(listId) }}
      onDismiss={() => scanning.dismissUnsaved(listId)}
    />
  );
}
