import type { ReactNode } from "react";
import { View } from "react-native";
import { whyUnknown } from "@/catalog/barcode";
import { ItemFacts, titleOf } from "@/components/item-facts";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import { barcodeOf, type Line } from "@/lists/lines";
import type { Stray } from "@/lists/work-list";
import { EntryPills } from "@/screens/lists/entry-marks";
import { layout } from "@/styles/layout";

export function nameOf(line: Line, words: Words): string {
  if (line.kind === "entry") return titleOf(line.scan.item, words);
  return barcodeOf(line) || words.t("list.patronCard");
}

function StrayPill({ stray: { barcode, candidates } }: { stray: Stray }): ReactNode {
  const { t } = useWords();
  if (candidates.length > 0) return <Pill tone="warning" label={t("list.sharedBarcode")} />;
  if (barcode === "") return <Pill tone="warning" label={t("problem.patronCard")} />;
  const isIsbn = whyUnknown(barcode) === "isbn";
  return <Pill tone="bad" label={t(isIsbn ? "problem.isbn" : "problem.itemNotFound")} />;
}

/** Tells staff where on the shelf to look for the book. */
export function ScannedAfter({ stray }: { stray: Stray }): ReactNode {
  const { t } = useWords();
  const { after, afterCallNumber, fileRow } = stray;
  const scanned = after === null ? t("list.atStart") : t("list.after", { title: after });
  return (
    <View style={layout.facts}>
      <Text size="small" muted numberOfLines={2}>
        {fileRow === undefined ? scanned : t("file.row", { number: fileRow })}
      </Text>
      {afterCallNumber ? (
        <Text size="small" face="mono" muted>
          {afterCallNumber}
        </Text>
      ) : null}
    </View>
  );
}

export function LineFacts({ line }: { line: Line }): ReactNode {
  const words = useWords();
  if (line.kind === "entry") {
    return (
      <ItemFacts item={line.scan.item}>
        <EntryPills entry={line.scan} />
      </ItemFacts>
    );
  }
  if (line.kind === "waiting") {
    return (
      <ItemFacts item={null} barcode={barcodeOf(line)}>
        <Pill
          tone={line.problem ? "bad" : "info"}
          label={line.problem ? words.problem(line.problem) : words.t("scanner.waiting")}
        />
      </ItemFacts>
    );
  }
  return (
    <View style={layout.lines}>
      <ItemFacts item={null} barcode={line.scan.barcode}>
        <StrayPill stray={line.scan} />
      </ItemFacts>
      <ScannedAfter stray={line.scan} />
    </View>
  );
}
