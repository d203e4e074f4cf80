import { router } from "expo-router";
import LibraryBig from "lucide-react-native/icons/library-big";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useCarrel, useSaved, useSignedIn } from "@/carrel/use-carrel";
import { NewListSheet } from "@/components/lists/new-list-sheet";
import { openList } from "@/components/lists/open-list";
import { pushOver } from "@/components/lists/push-over";
import { SummaryFacts } from "@/components/lists/summary-facts";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/card";
import { Failure, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { saveView } from "@/lists/list-edits";
import { recentLists } from "@/lists/recent";
import type { ListSummary } from "@/lists/sort";
import { ConnectionLine } from "@/components/home/connection-line";
import { HomeTiles } from "@/components/home/home-tiles";
import { LatestScans } from "@/components/home/latest-scans";
import { layout } from "@/styles/layout";
import { iconSize, space, themed, useColors } from "@/styles/theme";

/** What Home needs besides its recent lists, and what each of those takes. */
const FIXED_HEIGHT = 430;
const ROW_HEIGHT = 60;
const MOST_RECENT = 6;

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { profile } = useSignedIn();
  const [naming, setNaming] = useState(false);
  const summaries = useListSummaries();
  const { recent, toContinue } = recentLists(summaries, profile.barriers);

  const footer = (
    <View style={styles.footer}>
      <ConnectionLine />
      <View style={layout.wrap}>
        <Button
          grow
          testID="home-new-list"
          look={toContinue ? "outline" : "accent"}
          icon={Plus}
          label={t("lists.new")}
          disabled={Boolean(profile.barriers.lists)}
          onPress={() => setNaming(true)}
        />
        {toContinue && (
          <Button
            grow
            testID="continue-list"
            look="accent"
            icon={ScanBarcode}
            label={t("home.continueList")}
            onPress={() => {
              const job = toContinue.isFinding ? "find" : "scan";
              pushOver(() => openList(toContinue, profile), `/lists/${toContinue.id}/${job}`);
            }}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      title={t("home.title")}
      onBack={null}
      footer={footer}
      sheet={naming && <NewListSheet onClose={() => setNaming(false)} />}
    >
      {/* The tiles stand at the foot, under the thumb, where no notice or list moves them. */}
      <ScrollView contentContainerStyle={styles.page}>
        <OpenMatters lists={summaries} />
        <RecentLists lists={recent} />
        {recent.length > 0 && <LatestScans list={toContinue} />}
        <HomeTiles />
      </ScrollView>
    </Screen>
  );
}

/** What waits for the server, and what waits for staff. */
function OpenMatters({ lists }: { lists: ListSummary[] }): ReactNode {
  const { t } = useWords();
  const { database, queue, lists: store } = useCarrel();
  const jobs = useSaved(() => queue.size());
  const damaged = useSaved(() => database.damageUnseen);
  const acknowledging = useTask(() => database.acknowledgeDamage());
  const scans = lists.reduce((sum, list) => sum + list.waitingCount, 0);
  const needy = lists.filter((list) => list.attentionCount > 0);
  const attention = needy.reduce((sum, list) => sum + list.attentionCount, 0);
  const only = needy.length === 1 ? needy[0] : undefined;

  // Those scans stand at the top of the whole list, wherever staff left it.
  async function showNeedy(): Promise<void> {
    if (only) await Promise.allSettled([saveView(store, only.id, { filter: "all", place: null })]);
    router.push(only ? `/lists/${only.id}` : "/lists");
  }

  return (
    <>
      {damaged && (
        <Notice tone="warning" text={t("home.damage")} onDismiss={() => acknowledging.run()} />
      )}
      <Failure problem={acknowledging.problem} />
      {jobs > 0 && (
        <Notice
          tone="info"
          text={t(jobs === scans ? "home.scansWaiting" : "home.jobsWaiting", { count: jobs })}
          action={{ label: t("sync.title"), onPress: () => router.push("/waiting") }}
        />
      )}
      {attention > 0 && (
        <Notice
          tone="warning"
          text={t("home.attention", { count: attention })}
          action={{
            testID: "attention-open",
            label: t("home.show"),
            onPress: () => void showNeedy(),
          }}
        />
      )}
    </>
  );
}

function RecentLists({ lists }: { lists: ListSummary[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  const { profile } = useSignedIn();
  const room = Math.floor((useWindowDimensions().height - FIXED_HEIGHT) / ROW_HEIGHT);
  if (lists.length === 0) {
    return (
      <View style={styles.none}>
        <LibraryBig size={space.xxl} strokeWidth={1} color={colors.muted} />
        <Text muted style={styles.centred}>
          {t("home.noRecent")}
        </Text>
      </View>
    );
  }
  return (
    <View style={layout.tight}>
      <GroupLabel>{t("home.recent")}</GroupLabel>
      {lists.slice(0, Math.min(Math.max(room, 2), MOST_RECENT)).map((list) => (
        <Touchable
          key={list.id}
          testID="recent-list"
          style={[layout.row, styles.recent]}
          onPress={() => openList(list, profile)}
        >
          <View style={layout.fill}>
            <SummaryFacts brief list={list} />
          </View>
          <ChevronRight size={iconSize.small} color={colors.muted} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed(() => ({
  footer: { flex: 1, gap: space.sm },
  page: { flexGrow: 1, gap: space.sm, padding: space.lg },
  recent: { marginHorizontal: -space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  none: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.lg,
  },
  centred: { textAlign: "center" },
}));
