import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { Scanner } from "@/components/scanner/scanner";
import { LongList } from "@/components/ui/long-list";
import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import { problemOf } from "@/problems/problem";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { PageRowView, usePageRows } from "@/screens/paging/page-row";
import { PickedProgress } from "@/screens/paging/picked-progress";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

export function PagingScannerScreen(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { paging } = useCarrel();
  const play = useFeedback();
  const rows = usePageRows();
  const [scanned, setScanned] = useState<Item[]>([]);
  const [refusal, setRefusal] = useState<{ text: string; detail: string } | null>(null);
  useAnnouncement(scanned[0] ? `${t("paging.picked")}. ${scanned[0].title}` : null, scanned[0]?.id);

  async function scan(spellings: Spellings): Promise<void> {
    try {
      const item = await paging.pickScanned(spellings);
      play("added");
      setRefusal(null);
      setScanned((before) => [item, ...before.filter(({ id }) => id !== item.id)]);
    } catch (error) {
      const problem = problemOf(error);
      play(problem.code === "alreadyPicked" ? "duplicate" : "failed");
      setRefusal({ text: words.problem(problem), detail: mainSpelling(spellings) });
    }
  }

  const pickedBy = new Map(
    rows.filter(({ state }) => state.kind !== "open").map((row) => [row.copies[0]?.id, row]),
  );
  const copies = new Map(
    rows.flatMap((row) => row.page.copies).map(({ barcode, title }) => [barcode, title]),
  );
  return (
    <Scanner
      title={t("home.paging")}
      samples={[...copies].map(([barcode, label]) => ({ barcode, label }))}
      onScan={(spellings) => void scan(spellings)}
    >
      <View style={layout.toolbar}>
        <PickedProgress rows={rows} />
        {refusal && <Notice tone="bad" {...refusal} />}
      </View>
      <LongList
        topKey={scanned[0]?.id}
        data={scanned.flatMap(({ id }) => pickedBy.get(id) ?? [])}
        empty={t("paging.scanHint")}
        keyExtractor={({ page }) => page.id}
        renderItem={({ item }) => <PageRowView row={item} />}
      />
    </Scanner>
  );
}
