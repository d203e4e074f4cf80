import { use, useEffect, useRef, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { Item } from "@/catalog/item";
import { BookFacts } from "@/components/book-facts";
import { titleOf } from "@/components/item-facts";
import { HasCamera } from "@/components/scanner/scanner";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { Hunt } from "@/lists/purpose";
import type { Card } from "@/lists/verdict";
import { lookOf } from "@/screens/lists/scanner-look";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, useColors } from "@/styles/theme";

/** Room for the verdict, a call number, two lines of title, the author's line and one note. */
const HEIGHT = 152;

interface Props {
  card: Card | null;
  hunt: Hunt | null;
  /** What the card says before the first scan, under its invitation. */
  opening?: string;
  /** The names of the other lists that hold the book. */
  alsoIn: readonly string[];
  /** How many of the list's scans wait. */
  waiting: number;
  isListed: (item: Item) => boolean;
  onChoose: (item: Item) => void;
  onRestore: () => void;
  onRetry: () => void;
}

/** Where the book should be instead. */
function placeNote({ item, misplaced, verdict }: Card, words: Words): string | null {
  if (item && (verdict === "notExpected" || misplaced?.kind === "elsewhere")) {
    return words.t("scanner.belongsAt", { place: item.location });
  }
  if (misplaced?.kind !== "before") return null;
  const { neighbour } = misplaced;
  return words.t("scanner.filesBefore", {
    callNumber: neighbour.callNumber,
    title: titleOf(neighbour, words),
  });
}

/** The book in hand. Its height is fixed, so that nothing jumps; what does not fit scrolls. */
export function ScannerCard(props: Props): ReactNode {
  const { card, hunt, opening, alsoIn, waiting, isListed, onChoose, onRestore, onRetry } = props;
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { t } = words;
  const hasCamera = use(HasCamera);
  const { fontScale } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [card?.id]);

  const look = card && lookOf(card, hunt, words);
  const isPassing = card?.verdict === "saving" || card?.verdict === "lookingUp";
  const place = card && placeNote(card, words);
  const said = [look?.headline, card?.item ? titleOf(card.item, words) : card?.barcode, place];
  useAnnouncement(isPassing ? null : said.filter(Boolean).join(". "), card?.id);

  const body = card && look && (
    <>
      <View style={layout.row}>
        <View>
          <look.icon size={iconSize.small} color={colors.ink[look.tone]} />
        </View>
        <Text face="medium" tone={look.tone} style={layout.fill}>
          {look.headline}
        </Text>
      </View>
      {place && (
        <Text face="medium" tone={look.tone} numberOfLines={2}>
          {place}
        </Text>
      )}
      {card.item ? (
        <BookFacts item={card.item} titleLines={2} />
      ) : (
        card.choices.length === 0 && (
          <Text size="result" face="mono">
            {card.barcode}
          </Text>
        )
      )}
      {card.verdict === "waiting" && (
        <Text size="small" muted>
          {t("list.scansWaiting", { count: waiting })}
        </Text>
      )}
      {alsoIn.length > 0 && (
        <Text size="small" face="medium" numberOfLines={2}>
          {t("scanner.alsoIn", { lists: alsoIn.join(", ") })}
        </Text>
      )}
      {card.choices.map((item) => (
        <Choice
          key={item.id}
          scanId={card.id}
          item={item}
          listed={isListed(item)}
          onPress={() => onChoose(item)}
        />
      ))}
    </>
  );

  return (
    <View
      testID="scan-result"
      role="status"
      aria-busy={isPassing}
      style={[styles.card, { backgroundColor: look ? colors.tint[look.tone] : colors.card }]}
    >
      <View style={[styles.top, { height: HEIGHT * Math.min(fontScale, 2) }]}>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.inside}
        >
          {body ?? (
            <View style={styles.invitation}>
              <Text muted style={styles.centred}>
                {t(hasCamera ? "scanner.ready" : "scanner.readyTyping")}
              </Text>
              {hunt && (
                <Text style={styles.centred}>
                  {t("scanner.foundSoFar", { found: hunt.found, total: hunt.total })}
                </Text>
              )}
              {opening ? (
                <Text face="mono" style={styles.centred}>
                  {opening}
                </Text>
              ) : null}
            </View>
          )}
        </ScrollView>
        {(card?.verdict === "removed" || card?.verdict === "unfound") && (
          <View style={styles.action}>
            <Button
              guard={card.id}
              testID="scan-restore"
              label={t("scanner.putBack")}
              onPress={onRestore}
            />
          </View>
        )}
        {card?.lineId && (card.verdict === "waiting" || card.verdict === "failed") && (
          <View style={styles.action}>
            <Button label={t("common.retry")} onPress={onRetry} />
          </View>
        )}
      </View>
      {hunt?.next !== undefined && <NextBook item={hunt.next} />}
    </View>
  );
}

interface ChoiceProps {
  scanId: string;
  item: Item;
  listed: boolean;
  onPress: () => void;
}

function Choice({ scanId, item, listed, onPress }: ChoiceProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  return (
    <Touchable
      guard={scanId}
      testID="item-choice"
      disabled={listed}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={layout.fill}>
        <Text numberOfLines={1}>{titleOf(item, words)}</Text>
        <Text size="small" muted numberOfLines={1}>
          {[item.callNumber, item.location, words.t("list.record", { id: item.id })]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </View>
      {listed && <Pill tone="neutral" label={words.t("problem.alreadyInList")} />}
    </Touchable>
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
        <Text size="large" face="mono">
          {item ? item.callNumber || item.barcode : " "}
        </Text>
      </View>
      <Text size="small" muted numberOfLines={1}>
        {item ? `${item.location} · ${titleOf(item, words)}` : " "}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexShrink: 1,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  top: { flexShrink: 1 },
  inside: { flexGrow: 1, gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  invitation: { flexGrow: 1, justifyContent: "center", gap: space.xs },
  centred: { textAlign: "center" },
  action: { alignSelf: "flex-end", padding: space.sm, paddingTop: 0 },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  next: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.raised,
  },
}));
