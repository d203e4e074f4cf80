import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { whyUnknown } from "@/catalog/barcode";
import { hasUsualStatus } from "@/catalog/item";
import { statusOf } from "@/components/item-facts";
import type { TextKey } from "@/i18n/resource";
import type { Words } from "@/i18n/words";
import type { Hunt } from "@/lists/purpose";
import type { Card, Verdict } from "@/lists/verdict";
import type { Tone } from "@/styles/theme";

export interface Look {
  tone: Tone;
  icon: LucideIcon;
  /** The verdict, followed by what is special about the book. */
  headline: string;
}

const LOOKS: Record<Verdict, [Tone, LucideIcon, TextKey]> = {
  saving: ["neutral", ScanBarcode, "scanner.saving"],
  lookingUp: ["neutral", ScanBarcode, "scanner.lookingUp"],
  waiting: ["info", Clock, "scanner.waiting"],
  added: ["good", CircleCheck, "scanner.added"],
  duplicate: ["neutral", Copy, "problem.alreadyInList"],
  listed: ["neutral", BookOpen, "scanner.inList"],
  found: ["good", CircleCheck, "scanner.found"],
  foundAgain: ["neutral", Copy, "scanner.foundAgain"],
  notListed: ["warning", CircleSlash, "scanner.notListed"],
  notExpected: ["warning", CircleSlash, "inventory.unexpected"],
  shared: ["warning", TriangleAlert, "list.sharedBarcode"],
  unknown: ["bad", CircleX, "problem.itemNotFound"],
  failed: ["bad", CircleX, "sync.failed"],
  removed: ["neutral", Undo2, "scanner.removed"],
  unfound: ["neutral", Undo2, "scanner.unfound"],
};

export function verdictText(
  { verdict, problem, barcode }: Card,
  hunt: Hunt | null,
  words: Words,
): string {
  if (problem) return words.problem(problem);
  if (verdict === "unknown" && barcode === "") return words.t("problem.patronCard");
  if (verdict === "unknown" && whyUnknown(barcode) === "isbn") return words.t("problem.isbn");
  if (verdict.startsWith("found") && !hunt) return words.t("inventory.found");
  return words.t(LOOKS[verdict][2], { found: hunt?.found ?? 0, total: hunt?.total ?? 0 });
}

export function findingsOf({ item, misplaced, verdict }: Card, words: Words): string[] {
  if (verdict === "removed") return [];
  const findings = [
    misplaced && words.t("scanner.misplaced"),
    item && !hasUsualStatus(item) && statusOf(item, words),
    item?.holds && words.t("scanner.onHold"),
  ];
  return findings.filter((finding) => typeof finding === "string");
}

/** Without `hunt`, a find has no count. */
export function lookOf(card: Card, hunt: Hunt | null, words: Words): Look {
  const [tone, icon] = LOOKS[card.verdict];
  const headline = [verdictText(card, hunt, words), ...findingsOf(card, words)].join(" · ");
  const isAmber = card.misplaced || (card.notable && tone === "good");
  return isAmber ? { tone: "warning", icon: TriangleAlert, headline } : { tone, icon, headline };
}
