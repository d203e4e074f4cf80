import type { ReactNode } from "react";
import { View } from "react-native";
import { mainSpelling, whyUnknown } from "@/catalog/barcode";
import { ItemFacts, titleOf } from "@/components/item-facts";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { Line } from "@/lists/lines";
import { layout } from "@/styles/layout";

function barcodeOf(line: Line): string {
  if (line.kind === "entry") return line.scan.item.barcode;
  return line.kind === "stray" ? line.scan.barcode : mainSpelling(line.scan.spellings);
}

export function nameOf(line: Line, words: Words): string {
  return line.kind === "entry" ? titleOf(line.scan.item, words) : barcodeOf(line);
}

export function LineFacts({ line }: { line: Line }): ReactNode {
  const words = useWords();
  const { t } = words;
  if (line.kind === "entry") {
    return (
      <ItemFacts item={line.scan.item}>
        {line.scan.checkedInAt && <Pill tone="good" label={t("list.checkedIn")} />}
      </ItemFacts>
    );
  }
  if (line.kind === "waiting") {
    return (
      <ItemFacts item={null} barcode={barcodeOf(line)}>
        <Pill
          tone={line.problem ? "bad" : "info"}
          label={line.problem ? words.problem(line.problem) : t("scanner.waiting")}
        />
      </ItemFacts>
    );
  }
  const { barcode, candidates, after } = line.scan;
  return (
    <View style={layout.lines}>
      <ItemFacts item={null} barcode={barcode}>
        {candidates.length > 0 ? (
          <Pill tone="warning" label={t("list.sharedBarcode")} />
        ) : (
          <Pill
            tone="bad"
            label={t(whyUnknown(barcode) === "isbn" ? "problem.isbn" : "problem.itemNotFound")}
          />
        )}
      </ItemFacts>
      <Text size="small" muted numberOfLines={2}>
        {after === null ? t("list.atStart") : t("list.after", { title: after })}
      </Text>
    </View>
  );
}
