import { memo, useMemo, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { usePreferences } from "@/preferences/preferences";
import { Camera } from "@/scanning/camera/camera";
import type { CameraState } from "@/scanning/camera/camera-props";
import { openSystemSettings } from "@/scanning/camera/system-settings";
import { ReadGate } from "@/scanning/read-gate";
import type { CameraRead, Symbology } from "@/scanning/symbology";
import { radius, space, themed } from "@/styles/theme";

const LIBRARY_SYMBOLOGIES: Symbology[] = ["codabar", "code39", "code128"];

interface Props {
  inView: boolean;
  /** The camera runs on, since starting it again is slow, but nothing is scanned. */
  paused: boolean;
  onLabel: (text: string) => void;
}

export const CameraCard = memo(function CameraCard({ inView, paused, onLabel }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { cameraOn, torch, zoom, extraSymbologies } = usePreferences();
  const symbologies = useMemo(
    () => [...LIBRARY_SYMBOLOGIES, ...extraSymbologies],
    [extraSymbologies],
  );
  const [gate] = useState(() => new ReadGate());
  const [state, setState] = useState<CameraState>("starting");
  const [attempt, setAttempt] = useState(0);

  function handleRead(read: CameraRead): void {
    if (paused) return void gate.watch(read, performance.now());
    const text = gate.admit(read, performance.now());
    if (text !== null) onLabel(text);
  }

  const trouble = cameraOn && state !== "starting" && state !== "running" ? state : null;
  const showsPicture = cameraOn && !trouble;
  const remedy =
    trouble === "denied" && openSystemSettings
      ? { label: t("scanner.openSettings"), onPress: openSystemSettings }
      : { label: t("common.retry"), onPress: () => setAttempt(attempt + 1) };

  return (
    <View style={[styles.card, showsPicture ? styles.lit : styles.unlit]}>
      <View style={showsPicture ? styles.picture : styles.noPicture}>
        {cameraOn && inView && (
          <Camera
            key={attempt}
            symbologies={symbologies}
            torch={torch}
            zoom={zoom}
            onRead={handleRead}
            onState={setState}
          >
            <AimFrame />
          </Camera>
        )}
      </View>
      {!showsPicture && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.message}
        >
          <Text role="status" muted style={styles.centred}>
            {t(trouble ? `scanner.${trouble}` : "scanner.cameraOff")}
          </Text>
          {trouble && trouble !== "missing" && <Button {...remedy} />}
        </ScrollView>
      )}
    </View>
  );
});

/** Only a hint at where to aim: phones decode the whole picture. */
function AimFrame(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    borderRadius: radius.surface,
    overflow: "hidden",
  },
  lit: { flex: 4, backgroundColor: colors.camera },
  unlit: { maxHeight: "25%", backgroundColor: colors.raised },
  picture: { flex: 1 },
  noPicture: { height: 0, overflow: "hidden" },
  message: { alignItems: "center", gap: space.sm, padding: space.md },
  centred: { textAlign: "center" },
  frame: {
    position: "absolute",
    left: "7%",
    right: "7%",
    top: "30%",
    bottom: "30%",
    justifyContent: "center",
  },
  corner: { position: "absolute", width: space.lg, height: space.lg, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: 3 },
  bottom: { bottom: 0, borderBottomWidth: 3 },
  left: { left: 0, borderLeftWidth: 3 },
  right: { right: 0, borderRightWidth: 3 },
  line: { height: 1, marginHorizontal: space.sm, backgroundColor: colors.accent },
}));
