import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { LensControls } from "@/components/scanner/lens-controls";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { usePreferences } from "@/preferences/preferences";
import { Camera } from "@/scanning/camera/camera";
import type { CameraState } from "@/scanning/camera/camera-props";
import { openSystemSettings } from "@/scanning/camera/system-settings";
import { ReadGate } from "@/scanning/read-gate";
import type { CameraRead, Symbology } from "@/scanning/symbology";
import { radius, space, themed, TOUCH } from "@/styles/theme";

const LIBRARY_SYMBOLOGIES: Symbology[] = ["codabar", "code39", "code128"];

export function isWorking(state: CameraState): state is "starting" | "running" {
  return state === "starting" || state === "running";
}

interface Props {
  inView: boolean;
  state: CameraState;
  onState: (state: CameraState) => void;
  onLabel: (text: string) => void;
}

export function CameraCard({ inView, state, onState, onLabel }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { cameraOn, torch, zoom, extraSymbologies } = usePreferences();
  const symbologies = [...LIBRARY_SYMBOLOGIES, ...extraSymbologies];
  const [gate] = useState(() => new ReadGate());
  const [attempt, setAttempt] = useState(0);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  function handleRead(read: CameraRead): void {
    const text = gate.admit(read, performance.now());
    if (text !== null) onLabel(text);
  }

  const trouble = cameraOn && !isWorking(state) ? state : null;
  const showsPicture = cameraOn && !trouble;
  const remedy =
    trouble === "denied" && openSystemSettings
      ? { label: t("scanner.openSettings"), onPress: openSystemSettings }
      : { label: t("common.retry"), onPress: () => setAttempt(attempt + 1) };

  return (
    <View
      style={[
        styles.card,
        cameraOn ? styles.on : styles.off,
        showsPicture && styles.lit,
        showsPicture && !isTyping && styles.least,
      ]}
    >
      <View style={showsPicture ? styles.picture : styles.noPicture}>
        {cameraOn && inView && (
          <Camera
            key={attempt}
            symbologies={symbologies}
            torch={torch}
            zoom={zoom}
            onRead={handleRead}
            onState={onState}
          >
            <AimFrame />
          </Camera>
        )}
      </View>
      {showsPicture && <LensControls />}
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
}

/** Only a hint at where to aim: all that shows is scanned. */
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
    marginTop: space.sm,
    borderRadius: radius.surface,
    overflow: "hidden",
  },
  // It keeps its size when the camera fails, so that nothing moves under a thumb. It gives way first,
  // to a keyboard or to large text.
  on: {
    flexGrow: 1,
    flexShrink: 100,
    flexBasis: 132,
    maxHeight: 320,
    backgroundColor: colors.raised,
  },
  off: { flexShrink: 0, maxHeight: "30%", backgroundColor: colors.raised },
  lit: { backgroundColor: colors.camera },
  least: { minHeight: TOUCH + space.xl },
  picture: { flex: 1 },
  noPicture: { height: 0, overflow: "hidden" },
  message: {
    flexGrow: 1,
    justifyContent: "center",
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
  },
  centred: { textAlign: "center" },
  frame: {
    position: "absolute",
    left: TOUCH + space.sm,
    right: TOUCH + space.sm,
    top: "16%",
    bottom: "16%",
    justifyContent: "center",
  },
  corner: { position: "absolute", width: space.lg, height: space.lg, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: 3 },
  bottom: { bottom: 0, borderBottomWidth: 3 },
  left: { left: 0, borderLeftWidth: 3 },
  right: { right: 0, borderRightWidth: 3 },
  line: { height: 1, marginHorizontal: space.sm, backgroundColor: colors.accent },
}));
