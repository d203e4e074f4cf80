import { Redirect } from "expo-router";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useCarrel, useRows, useSignedIn } from "@/carrel/use-carrel";
import { mainSpelling } from "@/catalog/barcode";
import { holdUpText } from "@/components/hold-up-notice";
import { WithList, type OpenList } from "@/components/lists/with-list";
import { Scanner } from "@/components/scanner/scanner";
import { Failure, Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { expectedSpan } from "@/inventory/progress";
import { entriesOfItem } from "@/lists/list-tables";
import { setShelfCheck } from "@/lists/scan";
import type { ScanMode } from "@/lists/scanning";
import { ScannerButtons } from "@/screens/lists/scanner-buttons";
import { ScannerCard } from "@/screens/lists/scanner-card";
import { OpenScansSheet } from "@/screens/lists/scanner-open-scans";
import { ScannerRow } from "@/screens/lists/scanner-row";
import { ScannerStatus } from "@/screens/lists/scanner-status";
import { useOtherLists, useScanSession } from "@/screens/lists/use-scan-session";
import { space } from "@/styles/theme";

export function ListScannerScreen(): ReactNode {
  return <WithList screen={Adding} />;
}

export function FindItemsScreen(): ReactNode {
  return <WithList screen={Finding} />;
}

function Adding(open: OpenList): ReactNode {
  const { barriers } = useSignedIn().profile;
  if (open.list.source === "inventory" && barriers.inventory) return <Redirect href="/" />;
  return <ListScanner {...open} mode="add" />;
}

function Finding(open: OpenList): ReactNode {
  return <ListScanner {...open} mode="find" />;
}

function ListScanner({ list, contents, mode }: OpenList & { mode: ScanMode }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { lists, inventories, scanning } = useCarrel();
  const { session, hand, latest, hunt } = useScanSession(list, mode);
  const alsoIn = useOtherLists(list.id, hand);
  const expected = useRows(inventories.expected(list.id));
  const holdUp = useStore(lists.waiting.status, (status) => status.holdUp);
  const unsaved = useStore(scanning.state).unsaved.filter(({ listId }) => listId === list.id);
  const saves = useSaves();
  const [showsOpenScans, setShowsOpenScans] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const inHand = hand?.id;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [inHand]);

  const failed = contents.waiting.filter(({ problem }) => problem !== null).length;
  const waiting = contents.waiting.length - failed;
  const span = expected && expectedSpan(expected);
  const lastUnsaved = unsaved.at(-1);

  const notices = (
    <>
      <Failure problem={saves.problem} onDismiss={saves.dismiss} />
      {lastUnsaved && (
        <Notice
          tone="bad"
          text={t("scanner.notSaved", {
            barcodes: unsaved.map(({ spellings }) => mainSpelling(spellings)).join(", "),
          })}
          action={{ label: t("common.retry"), onPress: () => void scanning.retryUnsaved(list.id) }}
          onDismiss={() => scanning.dismissUnsaved(list.id)}
        />
      )}
    </>
  );
  const sheet = showsOpenScans && (
    <OpenScansSheet
      list={list}
      contents={contents}
      onClose={() => setShowsOpenScans(false)}
      onTake={(lineId) => {
        session.recall(lineId);
        setShowsOpenScans(false);
      }}
    />
  );

  return (
    <Scanner
      title={list.name}
      aside={
        <Text testID="scan-count" size="result" face="medium" style={styles.count}>
          {String(contents.entries.size)}
        </Text>
      }
      notices={notices}
      sheet={sheet}
      footer={
        <ScannerButtons
          card={hand}
          onStar={({ id, starred }) => saves.save(session.setStar(id, !starred))}
          onUndo={({ id }) => saves.save(session.undo(id))}
        />
      }
      onScan={(spellings) => {
        // The book in hand comes first: its verdict must not hide behind a sheet.
        setShowsOpenScans(false);
        void session.scan(spellings);
      }}
      onRefuse={({ barcode, problem }) => {
        setShowsOpenScans(false);
        session.refuse(barcode, problem);
      }}
    >
      <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="always">
        <ScannerCard
          card={hand}
          hunt={hunt}
          opening={
            span?.first
              ? t("scanner.expectedSpan", { first: span.first, last: span.last })
              : undefined
          }
          alsoIn={alsoIn}
          waiting={waiting}
          entryOf={({ id }) => entriesOfItem(contents.entries, id)[0]}
          onChoose={(item) => hand && saves.save(session.choose(hand.id, item))}
          onRestore={() => hand && saves.save(session.restore(hand.id))}
          onRetry={() => saves.save(lists.waiting.retry(({ work }) => work.listId === list.id))}
        />
        <ScannerStatus
          attention={contents.strays.size + failed}
          // A look-up under way is over before anyone could read of it.
          waiting={holdUp || waiting > 1 ? waiting : 0}
          holdUp={holdUp && waiting > 0 ? holdUpText(holdUp, words) : null}
          shelfCheck={list.shelfPass !== undefined}
          onOpen={() => setShowsOpenScans(true)}
          onShelfCheck={(on) => saves.save(setShelfCheck(lists, list.id, on))}
        />
        {latest.map((card) => (
          <ScannerRow key={card.id} card={card} inHand={card.id === inHand} session={session} />
        ))}
      </ScrollView>
    </Scanner>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, paddingHorizontal: space.sm, fontVariant: ["tabular-nums"] },
});
