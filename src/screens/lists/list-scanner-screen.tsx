import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { mainSpelling } from "@/catalog/barcode";
import { Scanner } from "@/components/scanner/scanner";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { latestLines } from "@/lists/lines";
import { ResultBand } from "@/screens/lists/result-band";
import { useListScanning } from "@/screens/lists/use-list-scanning";
import { LineRow } from "@/screens/lists/line-row";
import { useLineActions, type LineActions } from "@/screens/lists/use-line-actions";
import { ScansHeldUp } from "@/components/lists/waiting-notices";
import { WithList, type OpenList } from "@/components/lists/with-list";
import { layout } from "@/styles/layout";
import { space } from "@/styles/theme";

const LATEST_SHOWN = 10;

export function ListScannerScreen(): ReactNode {
  return <WithList screen={ListScanner} />;
}

function ListScanner({ list, contents }: OpenList): ReactNode {
  const words = useWords();
  const { t } = words;
  const { latest, unsaved, scan, retryUnsaved, dismissUnsaved, forget } = useListScanning(
    list.id,
    contents.waiting,
  );
  const rows = useLineActions(list.id);
  const actions = useMemo(
    (): LineActions => ({
      ...rows.actions,
      remove(mark) {
        forget();
        rows.actions.remove(mark);
      },
      choose(stray) {
        forget();
        rows.actions.choose(stray);
      },
    }),
    [rows.actions, forget],
  );
  const lastUnsaved = unsaved.at(-1);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (latest?.key) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [latest?.key]);

  return (
    <Scanner title={list.name} onScan={scan} sheet={rows.sheet}>
      <View style={[layout.toolbar, styles.summary]}>
        <ResultBand latest={latest} />
        <View style={styles.count}>
          <Text testID="scan-count" size="count" style={styles.figure}>
            {String(contents.entries.size)}
          </Text>
          <Text size="small" muted>
            {t("scanner.inList")}
          </Text>
          {contents.waiting.length > 0 && (
            <Text testID="waiting-count" size="small" tone="info">
              {t("common.waiting", { count: contents.waiting.length })}
            </Text>
          )}
        </View>
      </View>
      <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="always">
        <View style={[layout.inset, layout.tight]}>
          {lastUnsaved && (
            <Notice
              tone="bad"
              text={t("scanner.notSaved", {
                barcodes: unsaved.map(({ spellings }) => mainSpelling(spellings)).join(", "),
              })}
              detail={words.problem(lastUnsaved.problem)}
              action={{ label: t("common.retry"), onPress: retryUnsaved }}
              onDismiss={dismissUnsaved}
            />
          )}
          {rows.failure}
          <ScansHeldUp count={contents.waiting.length} />
        </View>
        {latestLines(contents, LATEST_SHOWN).map((line) => (
          <LineRow key={line.scan.id} justScanned line={line} actions={actions} />
        ))}
      </ScrollView>
    </Scanner>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: space.md },
  count: { alignItems: "center", minWidth: 72, maxWidth: "45%" },
  figure: { fontVariant: ["tabular-nums"] },
});
