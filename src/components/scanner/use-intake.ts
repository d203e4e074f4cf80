import { exactSpelling, typedSpellings, type Spellings } from "@/catalog/barcode";
import { problemOf, type Problem } from "@/problems/problem";
import { useFeedback } from "@/scanning/feedback/use-feedback";

/** As much of overlong text as helps to recognize it. */
const REFUSED_SHOWN = 60;

export interface ScanTarget {
  onScan: (spellings: Spellings) => void;
  /** A scan that is no barcode, such as 40 characters. The target shows it in place of its last result. */
  onRefuse: (refusal: { barcode: string; problem: Problem }) => void;
}

interface Intake {
  takeLabel: (text: string) => void;
  takeKeys: (text: string) => void;
}

/** Sounds each read, and hands it to the target as a scan or a refusal. */
export function useIntake({ onScan, onRefuse }: ScanTarget): Intake {
  const play = useFeedback();

  function take(text: string, spell: (text: string) => Spellings): void {
    let spellings: Spellings;
    try {
      spellings = spell(text);
    } catch (error) {
      play("failed");
      return onRefuse({
        barcode: text.trim().slice(0, REFUSED_SHOWN),
        problem: problemOf(error),
      });
    }
    play("read");
    onScan(spellings);
  }

  return {
    takeLabel: (text) => take(text, exactSpelling),
    takeKeys: (text) => take(text, typedSpellings),
  };
}
