import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import BookMarked from "lucide-react-native/icons/book-marked";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import List from "lucide-react-native/icons/list";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Settings from "lucide-react-native/icons/settings";
import Tally5 from "lucide-react-native/icons/tally-5";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Failure, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { Feature } from "@/library/server-profile";
import { sortLists } from "@/lists/sort";
import { barrierText } from "@/components/barrier-text";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, useColors } from "@/styles/theme";
import { useSaved, useSignedIn, useCarrel } from "@/carrel/use-carrel";

interface TileProps {
  name: Feature | "settings";
  path: "lists" | "paging" | "check-in" | "check-out" | "count-use" | "inventory" | "settings";
  icon: LucideIcon;
}

/** A longer note wraps, so that it does not push its tile onto a row of its own. */
const NOTE_WIDTH = 120;

const TILES: TileProps[] = [
  { name: "lists", path: "lists", icon: List },
  { name: "paging", path: "paging", icon: BookMarked },
  { name: "checkIn", path: "check-in", icon: ArrowDownToLine },
  { name: "checkOut", path: "check-out", icon: ArrowUpFromLine },
  { name: "countUse", path: "count-use", icon: Tally5 },
  { name: "inventory", path: "inventory", icon: ClipboardCheck },
  { name: "settings", path: "settings", icon: Settings },
];

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const { t, language } = useWords();
  const { database, queue } = useCarrel();
  const unfinished = useSaved(() => queue.size());
  const damaged = useSaved(() => database.damageUnseen);
  const acknowledging = useTask(() => database.acknowledgeDamage());
  const [last] = sortLists(
    useListSummaries(),
    { listSort: "date", listSortDescending: true },
    language,
  );

  const footer = last && (
    <View style={[layout.fill, layout.tight]}>
      <Text size="small" muted numberOfLines={1}>
        {`${last.name} · ${t("common.items", { count: last.itemCount })}`}
      </Text>
      <Button
        testID="continue-list"
        look="accent"
        icon={ScanBarcode}
        label={t("home.continueList")}
        onPress={() => {
          router.push(last.source === "inventory" ? `/inventory/${last.id}` : `/lists/${last.id}`);
          router.push(`/lists/${last.id}/scan`);
        }}
      />
    </View>
  );

  return (
    <Screen scroll title={t("home.title")} onBack={null} footer={footer}>
      {damaged && (
        <Notice tone="warning" text={t("home.damage")} onDismiss={() => acknowledging.run()} />
      )}
      <Failure problem={acknowledging.problem} />
      <View style={styles.tiles}>
        {TILES.map((tile) => (
          <View key={tile.name} style={styles.cell}>
            <Tile {...tile} />
          </View>
        ))}
      </View>
      {unfinished > 0 && (
        <Notice
          tone="info"
          text={t("sync.summary", { count: unfinished })}
          action={{ label: t("sync.title"), onPress: () => router.push("/waiting") }}
        />
      )}
    </Screen>
  );
}

function Tile({ name, path, icon: Icon }: TileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { fontScale } = useWindowDimensions();
  const { barriers } = useSignedIn().profile;
  const barrier = name === "settings" ? undefined : barriers[name];
  return (
    <Touchable
      testID={`tile-${path}`}
      disabled={Boolean(barrier)}
      onPress={() => router.push(`/${path}`)}
      style={[styles.tile, barrier && styles.barred]}
    >
      <Icon size={iconSize.large} strokeWidth={1.5} color={colors.text} />
      <View style={layout.lines}>
        <Text size="large">{words.t(`home.${name}`)}</Text>
        {barrier && (
          <Text size="small" style={{ maxWidth: NOTE_WIDTH * fontScale }}>
            {barrierText(barrier, words)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -space.md / 2 },
  // Dimmed less than other controls, since its note must stay readable.
  barred: { opacity: 0.65, backgroundColor: colors.page, borderStyle: "dashed" },
  // As wide as half a row or as its name needs, so that large text gets a row to itself.
  cell: { flexGrow: 1, minWidth: "50%", maxWidth: "100%", padding: space.md / 2 },
  tile: {
    flexGrow: 1,
    gap: space.xl,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
