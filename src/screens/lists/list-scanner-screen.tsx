import { Redirect } from "expo-router";
import { createContext, use, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useCarrel, useSignedIn } from "@/carrel/use-carrel";
import { mainSpelling } from "@/catalog/barcode";
import { WithList, type OpenList } from "@/components/lists/with-list";
import { Scanner } from "@/components/scanner/scanner";
import { Failure, Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { ScanSession } from "@/lists/scan-session";
import type { ScanMode } from "@/lists/scanning";
import { ScannerButtons } from "@/screens/lists/scanner-buttons";
import { OpenScansSheet } from "@/screens/lists/scanner-open-scans";
import { ScannerResults } from "@/screens/lists/scanner-results";
import { useScanSession } from "@/screens/lists/use-scan-session";
import { space } from "@/styles/theme";

export function ListScannerScreen(): ReactNode {
  return <WithList screen={Adding} />;
}

export function FindItemsScreen(): ReactNode {
  return <WithList screen={Finding} />;
}

/** Every scan changes the list. It goes past the frame, so that the camera and the field are not drawn again. */
const ScannedList = createContext<OpenList | null>(null);

function Following({ children }: { children: (open: OpenList) => ReactNode }): ReactNode {
  const open = use(ScannedList);
  return open && children(open);
}

function Adding(open: OpenList): ReactNode {
  const { barriers } = useSignedIn().profile;
  if (open.list.source === "inventory" && barriers.inventory) return <Redirect href="/" />;
  return <ListScanner open={open} mode="add" />;
}

function Finding(open: OpenList): ReactNode {
  return <ListScanner open={open} mode="find" />;
}

function ListScanner({ open, mode }: { open: OpenList; mode: ScanMode }): ReactNode {
  const { id, name, source } = open.list;
  const session = useScanSession(id, source, mode);
  return (
    <ScannedList value={open}>
      <Frame listId={id} title={name} session={session} />
    </ScannedList>
  );
}

interface FrameProps {
  listId: string;
  title: string;
  session: ScanSession;
}

function Frame({ listId, title, session }: FrameProps): ReactNode {
  const { t } = useWords();
  const { scanning } = useCarrel();
  const unsaved = useStore(scanning.state).unsaved.filter((scan) => scan.listId === listId);
  const { save, problem, dismiss } = useSaves();
  const [showsOpenScans, setShowsOpenScans] = useState(false);

  const count = (
    <Following>
      {({ contents }) => (
        <Text testID="scan-count" size="result" face="medium" style={styles.count}>
          {String(contents.entries.size)}
        </Text>
      )}
    </Following>
  );
  const notices = (
    <>
      <Failure problem={problem} onDismiss={dismiss} />
      {unsaved.length > 0 && (
        <Notice
          tone="bad"
          text={t("scanner.notSaved", {
            barcodes: unsaved.map(({ spellings }) => mainSpelling(spellings)).join(", "),
          })}
          action={{ label: t("common.retry"), onPress: () => void scanning.retryUnsaved(listId) }}
          onDismiss={() => scanning.dismissUnsaved(listId)}
        />
      )}
    </>
  );
  const sheet = showsOpenScans && (
    <Following>
      {(open) => (
        <OpenScansSheet
          {...open}
          onClose={() => setShowsOpenScans(false)}
          onTake={(lineId) => {
            session.recall(lineId);
            setShowsOpenScans(false);
          }}
        />
      )}
    </Following>
  );

  return (
    <Scanner
      title={title}
      aside={count}
      notices={notices}
      sheet={sheet}
      footer={<ScannerButtons session={session} save={save} />}
      onScan={(spellings) => {
        // The book in hand comes first: its verdict must not hide behind a sheet.
        setShowsOpenScans(false);
        void session.scan(spellings);
      }}
      onRefuse={(refusal) => {
        setShowsOpenScans(false);
        session.refuse(refusal.barcode, refusal.problem);
      }}
    >
      <Following>
        {(open) => (
          <ScannerResults
            {...open}
            session={session}
            save={save}
            onOpenScans={() => setShowsOpenScans(true)}
          />
        )}
      </Following>
    </Scanner>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, paddingHorizontal: space.sm, fontVariant: ["tabular-nums"] },
});
