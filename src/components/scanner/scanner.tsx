import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";
import { exactSpelling, typedSpellings, type Spellings } from "@/catalog/barcode";
import { BarcodeField } from "@/components/scanner/barcode-field";
import { CameraCard } from "@/components/scanner/camera-card";
import { CameraControls } from "@/components/scanner/camera-controls";
import { DemoBarcodes } from "@/components/scanner/demo-barcodes";
import { Screen, type ScreenProps } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import { problemOf, type Problem } from "@/problems/problem";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { useAwake } from "@/scanning/use-awake";
import { useInView } from "@/scanning/use-in-view";
import { layout } from "@/styles/layout";
import { space, themed } from "@/styles/theme";
import { useSignedIn } from "@/carrel/use-carrel";

interface Props extends Omit<ScreenProps, "scroll"> {
  onScan: (spellings: Spellings) => void;
  /** A scan that is no barcode, such as 40 characters. The target shows it in place of its last result. */
  onRefuse?: (refusal: { barcode: string; problem: Problem }) => void;
  /** Lets the demo offer patrons' cards, or a target's own items, in place of the usual samples. */
  samples?: { barcode: string; label: string }[];
}

/** The one scanner. It turns camera reads and typed text into scans, and knows no target. */
export function Scanner({ onScan, onRefuse, samples, children, ...screen }: Props): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const { server } = useSignedIn();
  const play = useFeedback();
  const inView = useInView();
  const [problem, setProblem] = useState<Problem | null>(null);
  const complaint = problem && words.problem(problem);
  useAnnouncement(complaint);
  useAwake(inView);

  const take = useCallback(
    (text: string, spell = exactSpelling) => {
      let spellings: Spellings;
      try {
        spellings = spell(text);
      } catch (error) {
        play("failed");
        return onRefuse
          ? onRefuse({ barcode: text, problem: problemOf(error) })
          : setProblem(problemOf(error));
      }
      play("read");
      setProblem(null);
      onScan(spellings);
    },
    [onScan, onRefuse, play],
  );

  // Kept stable, so that a scan redraws its results and not the camera or the controls.
  const takeTyped = useCallback((text: string) => take(text, typedSpellings), [take]);

  return (
    <Screen {...screen}>
      <CameraCard inView={inView} paused={Boolean(screen.sheet)} onLabel={take} />
      <View style={styles.results}>{children}</View>
      <View style={styles.controls}>
        <View style={layout.row}>
          <View style={layout.fill}>
            {!server && <DemoBarcodes samples={samples} onTap={take} />}
          </View>
          <CameraControls />
        </View>
        {complaint && (
          <Text role="alert" tone="bad">
            {complaint}
          </Text>
        )}
        <BarcodeField listening={inView && !screen.sheet} onText={takeTyped} />
      </View>
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  results: { flex: 5, overflow: "hidden" },
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
