import { Redirect } from "expo-router";
import { createContext, use, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSignedIn } from "@/carrel/use-carrel";
import { Opening, useRouteList, type OpenList } from "@/components/lists/with-list";
import { Scanner } from "@/components/scanner/scanner";
import { EmptyLine, Failure } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { ScanMode } from "@/lists/scanning";
import type { WorkList } from "@/lists/work-list";
import { ScannerButtons } from "@/screens/lists/scanner-buttons";
import { OpenScansSheet } from "@/screens/lists/scanner-open-scans";
import { ScannerResults } from "@/screens/lists/scanner-results";
import { UnsavedScans } from "@/screens/lists/unsaved-scans";
import { useScanSession } from "@/screens/lists/use-scan-session";
import { space } from "@/styles/theme";

export function ListScannerScreen(): ReactNode {
  return <ListScanner mode="add" />;
}

export function FindItemsScreen(): ReactNode {
  return <ListScanner mode="find" />;
}

/** Every scan changes the list. It goes past the frame, so that the camera and the field are not drawn again. */
const ScannedList = createContext<OpenList | null>(null);

interface FollowingProps {
  /** Shows until the list has been read. */
  meanwhile?: ReactNode;
  children: (open: OpenList) => ReactNode;
}

function Following({ meanwhile, children }: FollowingProps): ReactNode {
  const open = use(ScannedList);
  return open ? children(open) : meanwhile;
}

/** It listens while a long list is still being read, so that the first scan is not lost. */
function ListScanner({ mode }: { mode: ScanMode }): ReactNode {
  const { barriers } = useSignedIn().profile;
  const { list, contents } = useRouteList();
  if (!list) return <Opening list={list} />;
  if (list.source === "inventory" && barriers.inventory) return <Redirect href="/" />;
  return (
    <ScannedList value={contents && { list, contents }}>
      <Frame listId={list.id} title={list.name} source={list.source} mode={mode} />
    </ScannedList>
  );
}

interface FrameProps {
  listId: string;
  title: string;
  source: WorkList["source"];
  mode: ScanMode;
}

function Frame({ listId, title, source, mode }: FrameProps): ReactNode {
  const { t } = useWords();
  const session = useScanSession(listId, source, mode);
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
      <UnsavedScans listId={listId} />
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
      <Following meanwhile={<EmptyLine>{t("common.loading")}</EmptyLine>}>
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
