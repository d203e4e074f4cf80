import { use, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Item } from "@/catalog/item";
import { BookFacts } from "@/components/book-facts";
import { titleOf } from "@/components/item-facts";
import { HasCamera } from "@/components/scanner/scanner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import { belongsOnShelf } from "@/inventory/expected";
import type { Hunt } from "@/lists/purpose";
import { isPassing, type Card } from "@/lists/verdict";
import type { Entry } from "@/lists/work-list";
import { ScannedAfter } from "@/screens/lists/line-facts";
import { ScannerChoice } from "@/screens/lists/scanner-choice";
import { lookOf } from "@/screens/lists/scanner-look";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, useColors } from "@/styles/theme";

/** Room for the verdict, a call number, two lines of title, the author's line and two notes. */
const HEIGHT = 160;
/** Only large text makes the next book this tall. It then stands first, or it would be out of view. */
const LARGE_NEXT = 72;

interface BookProps {
  card: Card;
  hunt: Hunt | null;
  /** The names of the other lists that hold the book. */
  alsoIn: readonly string[];
  /** How many of the list's scans wait. */
  waiting: number;
  /** The list's entry for an item, if it has one. */
  entryOf: (item: Item) => Entry | undefined;
  onChoose: (item: Item) => void;
  onRestore: () => void;
  onRetry: () => void;
}

interface Props extends Omit<BookProps, "card"> {
  card: Card | null;
  /** What the card says before the first scan, under its invitation. */
  opening?: string;
}

/** The book in hand. It keeps its height, and grows only where it would otherwise hide something. */
export function ScannerCard({ card, opening, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { hunt } = rest;
  const [nextLeads, setNextLeads] = useState(false);
  const backgroundColor = card ? colors.tint[lookOf(card, hunt, words).tone] : colors.card;
  return (
    <View
      testID="scan-result"
      role="status"
      aria-busy={isPassing(card)}
      style={[styles.card, { backgroundColor }, nextLeads && styles.nextLeads]}
    >
      <View style={styles.inside}>
        {card ? <Book {...rest} card={card} /> : <Invitation hunt={hunt} opening={opening} />}
      </View>
      {hunt?.next !== undefined && (
        <View
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.height > LARGE_NEXT && setNextLeads(true)
          }
        >
          <NextBook item={hunt.next} />
        </View>
      )}
    </View>
  );
}

function Invitation({ hunt, opening }: Pick<Props, "hunt" | "opening">): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const hasCamera = use(HasCamera);
  return (
    <View style={styles.invitation}>
      <Text muted style={styles.centred}>
        {t(hasCamera ? "scanner.ready" : "scanner.readyTyping")}
      </Text>
      {hunt && (
        <Text face="medium" style={styles.centred}>
          {t("scanner.foundSoFar", { found: hunt.found, total: hunt.total })}
        </Text>
      )}
      {opening ? <Text style={styles.centred}>{opening}</Text> : null}
    </View>
  );
}

/** Where the book should be instead. */
function placeNote({ item, misplaced, verdict }: Card, words: Words): string | null {
  // A book that is billed or on loan goes to the desk, and not back to its shelf.
  const isAstray = verdict === "notExpected" && item && belongsOnShelf(item);
  if (item && (isAstray || misplaced?.kind === "elsewhere")) {
    return words.t("scanner.belongsAt", { place: item.location });
  }
  if (misplaced?.kind !== "before") return null;
  const { neighbour } = misplaced;
  const title = titleOf(neighbour, words);
  return words.t("scanner.filesBefore", { callNumber: neighbour.callNumber, title });
}

function Book(props: BookProps): ReactNode {
  const { card, hunt, alsoIn, waiting, entryOf, onChoose, onRestore, onRetry } = props;
  const { id, item, barcode, verdict, choices, misplaced } = card;
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { t } = words;
  const { tone, icon: Icon, headline } = lookOf(card, hunt, words);
  const place = placeNote(card, words);
  const said = [headline, item ? titleOf(item, words) : barcode, place].filter(Boolean).join(". ");
  useAnnouncement(isPassing(card) ? null : said, id);

  return (
    <>
      <View style={layout.wrap}>
        <View style={styles.verdict}>
          <View>
            <Icon size={iconSize.small} color={colors.ink[tone]} />
          </View>
          <Text face="medium" tone={tone}>
            {headline}
          </Text>
        </View>
        {(verdict === "removed" || verdict === "unfound") && (
          <Button
            guard={id}
            testID="scan-restore"
            label={t("scanner.putBack")}
            onPress={onRestore}
          />
        )}
        {card.lineId && (verdict === "waiting" || verdict === "failed") && (
          <Button label={t("common.retry")} onPress={onRetry} />
        )}
      </View>
      {place && (
        <Text face="medium" tone={tone} numberOfLines={2}>
          {place}
        </Text>
      )}
      {misplaced?.kind === "elsewhere" && (
        <Text size="small" tone={tone} numberOfLines={2}>
          {t("scanner.bookBefore", {
            book: misplaced.neighbour.callNumber || titleOf(misplaced.neighbour, words),
            place: misplaced.neighbour.location,
          })}
        </Text>
      )}
      {item ? (
        <BookFacts item={item} titleLines={2} />
      ) : (
        <Text size={choices.length > 0 ? "small" : "result"} face="mono">
          {barcode}
        </Text>
      )}
      {verdict === "waiting" && (
        <Text size="small" muted>
          {t("list.scansWaiting", { count: waiting })}
        </Text>
      )}
      {card.stray && choices.length === 0 && <ScannedAfter stray={card.stray} />}
      {alsoIn.length > 0 && (
        <Text size="small" face="medium" numberOfLines={1}>
          {t("scanner.alsoIn", { lists: alsoIn.join(", ") })}
        </Text>
      )}
      {choices.map((choice) => (
        <ScannerChoice
          key={choice.id}
          scanId={id}
          item={choice}
          entry={entryOf(choice)}
          seeks={verdict === "foundAgain" || Boolean(card.stray?.foundAt)}
          onPress={() => onChoose(choice)}
        />
      ))}
    </>
  );
}

function NextBook({ item }: { item: Item | null }): ReactNode {
  const styles = useStyles();
  const words = useWords();
  return (
    <View testID="scan-next" style={styles.next}>
      <View style={layout.facts}>
        <Text size="small" muted>
          {words.t(item ? "scanner.next" : "scanner.allFound")}
        </Text>
        {item && (
          <Text size="large" face="mono">
            {item.callNumber || item.barcode}
          </Text>
        )}
      </View>
      {item && (
        <Text size="small" muted numberOfLines={1}>
          {`${item.location} · ${titleOf(item, words)}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  nextLeads: { flexDirection: "column-reverse" },
  inside: { minHeight: HEIGHT, gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  invitation: { flexGrow: 1, justifyContent: "center", gap: space.xs },
  centred: { textAlign: "center" },
  verdict: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  next: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.raised,
  },
}));
