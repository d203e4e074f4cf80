import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCarrel, useSignedIn } from "@/carrel/use-carrel";
import { recordNumber } from "@/catalog/record-number";
import { BookFacts } from "@/components/book-facts";
import { StatusMark } from "@/components/item-facts";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useServerRead } from "@/components/use-server-read";
import { useWords } from "@/i18n/use-words";
import { freshened } from "@/lists/learn";
import type { ShelfMark } from "@/lists/shelf-check";
import type { Entry } from "@/lists/work-list";
import type { Problem } from "@/problems/problem";
import { EntryPills, FoundPill, WhereItGoes } from "@/screens/lists/entry-marks";
import { layout } from "@/styles/layout";
import { space } from "@/styles/theme";

interface Props {
  entry: Entry;
  mark: ShelfMark | undefined;
  /** Why a star could not be saved. */
  problem: Problem | null;
  onStar: () => void;
  /** Null where the entry cannot leave its list. */
  onMove: (() => void) | null;
  onCheckIn: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** An entry's details: as stored at once, and as the library has them when it answers. */
export function ItemSheet(props: Props): ReactNode {
  const { entry, mark, problem, onStar, onMove, onCheckIn, onRemove, onClose } = props;
  const words = useWords();
  const { t, date } = words;
  const { library } = useCarrel();
  const { barriers } = useSignedIn().profile;
  const { id } = entry.item;
  const { result: live, problem: unread } = useServerRead(["item", id], (watch) =>
    library.readItems([id], watch),
  );
  const item = live?.[0] ? freshened(entry.item, live[0]) : entry.item;

  const facts = [
    { label: t("email.barcodeHeading"), value: item.barcode || t("common.noBarcode"), mono: true },
    { label: t("email.locationHeading"), value: item.location },
    { label: t("item.due"), value: item.dueDate && date(item.dueDate) },
    { label: t("item.added"), value: date(entry.addedAt) },
    { label: t("item.record"), value: recordNumber(item.id), mono: true },
  ].filter(({ value }) => value);

  function source(): string {
    if (unread) return t("item.stored", { problem: words.problem(unread) });
    if (!live) return t("item.reading");
    return t(live.length > 0 ? "item.live" : "item.gone");
  }

  const buttons = (
    <>
      <Button
        grow
        testID="item-star"
        label={t(entry.starred ? "item.unstar" : "scanner.star")}
        onPress={onStar}
      />
      {onMove && <Button grow testID="item-move" label={t("move.submit")} onPress={onMove} />}
      <Button
        grow
        guard
        testID="item-check-in"
        label={t("list.checkIn")}
        disabled={Boolean(barriers.checkIn)}
        onPress={onCheckIn}
      />
      <Button grow guard testID="item-remove" label={t("common.remove")} onPress={onRemove} />
    </>
  );
  return (
    <View testID="item-sheet" style={StyleSheet.absoluteFill}>
      <Sheet title={t("item.title")} buttons={buttons} onClose={onClose}>
        <View style={layout.tight}>
          <BookFacts item={item} />
          <View style={layout.facts}>
            {!entry.gone && <StatusMark item={item} />}
            {entry.foundAt && <FoundPill />}
            <EntryPills entry={entry} />
          </View>
          {mark && <WhereItGoes item={item} mark={mark} />}
        </View>
        <Card>
          {facts.map(({ label, value, mono }) => (
            <View key={label} style={[layout.facts, styles.fact]}>
              <Text muted>{label}</Text>
              <Text selectable face={mono ? "mono" : "regular"}>
                {value}
              </Text>
            </View>
          ))}
        </Card>
        <Text
          role="status"
          size="small"
          muted
          tone={unread || live?.length === 0 ? "warning" : undefined}
        >
          {source()}
        </Text>
        <Failure problem={problem} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: "space-between", paddingHorizontal: space.md, paddingVertical: space.sm },
});
