import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import BookCheck from "lucide-react-native/icons/book-check";
import BookMarked from "lucide-react-native/icons/book-marked";
import BookUser from "lucide-react-native/icons/book-user";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";
import Tally5 from "lucide-react-native/icons/tally-5";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSignedIn } from "@/carrel/use-carrel";
import { barrierText } from "@/components/barrier-text";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { Feature } from "@/library/server-profile";
import { iconSize, radius, space, themed, useColors } from "@/styles/theme";

interface TileProps {
  name: Feature | "settings";
  path: "lists" | "paging" | "check-in" | "check-out" | "count-use" | "inventory" | "settings";
  icon: LucideIcon;
}

/** A longer note wraps, so that it does not push its tile onto a row of its own. */
const NOTE_WIDTH = 84;

const TILES: TileProps[] = [
  { name: "lists", path: "lists", icon: List },
  { name: "paging", path: "paging", icon: BookMarked },
  { name: "checkIn", path: "check-in", icon: BookCheck },
  { name: "checkOut", path: "check-out", icon: BookUser },
  { name: "countUse", path: "count-use", icon: Tally5 },
  { name: "inventory", path: "inventory", icon: ClipboardCheck },
  { name: "settings", path: "settings", icon: Settings },
];

export function HomeTiles(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {TILES.map((tile) => (
        <View key={tile.name} style={styles.cell}>
          <Tile {...tile} />
        </View>
      ))}
    </View>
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
      style={[styles.tile, name === "settings" && styles.slim, barrier && styles.barred]}
    >
      <Icon size={iconSize.normal} strokeWidth={1.5} color={colors.text} />
      <Text style={styles.words}>{words.t(`home.${name}`)}</Text>
      {barrier && (
        <Text size="small" style={[styles.words, { maxWidth: NOTE_WIDTH * fontScale }]}>
          {barrierText(barrier, words)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -space.sm / 2 },
  // As wide as a third of a row or as its name needs, so that large text gets a row to itself.
  cell: { flexGrow: 1, minWidth: "33.33%", maxWidth: "100%", padding: space.sm / 2 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  slim: {
    flexDirection: "row",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
  // Dimmed less than other controls, since its note must stay readable.
  barred: { opacity: 0.65, backgroundColor: colors.page, borderStyle: "dashed" },
  words: { textAlign: "center" },
}));
