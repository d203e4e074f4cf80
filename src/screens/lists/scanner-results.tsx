import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { useCarrel, useRows } from "@/carrel/use-carrel";
import { holdUpText } from "@/components/hold-up-notice";
import type { OpenList } from "@/components/lists/with-list";
import { useWords } from "@/i18n/use-words";
import { expectedSpan } from "@/inventory/progress";
import { retryScans } from "@/lists/entry-edits";
import { entriesOfItem } from "@/lists/list-tables";
import { setShelfCheck } from "@/lists/scan";
import type { ScanSession } from "@/lists/scan-session";
import { ScannerCard } from "@/screens/lists/scanner-card";
import { ScannerRow } from "@/screens/lists/scanner-row";
import { ScannerStatus } from "@/screens/lists/scanner-status";
import { useOtherLists } from "@/screens/lists/use-scan-session";

interface Props extends OpenList {
  session: ScanSession;
  save: (saving: Promise<unknown>) => void;
  onOpenScans: () => void;
}

/** All that lies between the camera and the buttons: the book in hand, the counts and the latest scans. */
export function ScannerResults({ list, contents, session, save, onOpenScans }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { lists, inventories } = useCarrel();
  const { hand, latest, hunt } = useStore(session.state);
  const alsoIn = useOtherLists(list.id, hand);
  const expected = useRows(inventories.expected(list.id));
  const holdUp = useStore(lists.waiting.status, (status) => status.holdUp);
  const scroller = useRef<ScrollView>(null);
  const inHand = hand?.id;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [inHand]);

  const failed = contents.waiting.filter(({ problem }) => problem !== null).length;
  const waiting = contents.waiting.length - failed;
  const span = expected && expectedSpan(expected);
  return (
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
        onChoose={(item) => hand && save(session.choose(hand.id, item))}
        onRestore={() => hand && save(session.restore(hand.id))}
        onRetry={() => save(retryScans(lists, list.id))}
      />
      <ScannerStatus
        attention={contents.strays.size + failed}
        // A look-up under way is over before anyone could read of it.
        waiting={holdUp || waiting > 1 ? waiting : 0}
        holdUp={holdUp && waiting > 0 ? holdUpText(holdUp, words) : null}
        shelfCheck={list.shelfPass !== undefined}
        onOpen={onOpenScans}
        onShelfCheck={(on) => save(setShelfCheck(lists, list.id, on))}
      />
      {latest.map((card) => (
        <ScannerRow key={card.id} card={card} inHand={card.id === inHand} session={session} />
      ))}
    </ScrollView>
  );
}
