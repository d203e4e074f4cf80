import CameraIcon from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { createContext, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSignedIn } from "@/carrel/use-carrel";
import { BarcodeField } from "@/components/scanner/barcode-field";
import { CameraCard, isWorking } from "@/components/scanner/camera-card";
import { DemoBarcodes } from "@/components/scanner/demo-barcodes";
import { useIntake, type ScanTarget } from "@/components/scanner/use-intake";
import { Screen, type ScreenProps } from "@/components/ui/screen";
import { KeysStayBelow } from "@/components/ui/sheet";
import { useWords } from "@/i18n/use-words";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import type { CameraState } from "@/scanning/camera/camera-props";
import { useAwake } from "@/scanning/use-awake";
import { useInView } from "@/scanning/use-in-view";
import { layout } from "@/styles/layout";
import { space } from "@/styles/theme";

/** Whether a label can be held up to the camera. */
export const HasCamera = createContext(false);

interface Props extends Omit<ScreenProps, "scroll">, ScanTarget {
  /** Lets the demo offer patrons' cards, or a target's own items, in place of the usual samples. */
  samples?: { barcode: string; label: string }[];
}

/** The one scanner. It turns camera reads and typed text into scans, under a sheet too, and knows no target. */
export function Scanner(props: Props): ReactNode {
  const { onScan, onRefuse, samples, children, actions = [], footer, ...screen } = props;
  const { t } = useWords();
  const { server } = useSignedIn();
  const { takeLabel, takeKeys } = useIntake({ onScan, onRefuse });
  const inView = useInView();
  const cameraOn = usePreferences((chosen) => chosen.cameraOn);
  const [camera, setCamera] = useState<CameraState>("starting");
  useAwake(inView);

  const cameraSwitch = {
    icon: cameraOn ? CameraIcon : CameraOff,
    label: t("scanner.camera"),
    on: cameraOn,
    onPress: () => setPreferences({ cameraOn: !cameraOn }),
  };
  const controls = (
    <View style={styles.controls}>
      {!server && <DemoBarcodes samples={samples} onTap={takeLabel} />}
      <BarcodeField
        testID="barcode-field"
        listening={inView}
        covered={Boolean(screen.sheet)}
        onText={takeKeys}
      />
      {footer && <View style={layout.wrap}>{footer}</View>}
    </View>
  );

  return (
    <KeysStayBelow value>
      <Screen {...screen} actions={[cameraSwitch, ...actions]} footer={controls}>
        <CameraCard inView={inView} state={camera} onState={setCamera} onLabel={takeLabel} />
        <View style={styles.results}>
          <HasCamera value={cameraOn && isWorking(camera)}>{children}</HasCamera>
        </View>
      </Screen>
    </KeysStayBelow>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 2, flexShrink: 1, flexBasis: 240, overflow: "hidden" },
  controls: { flex: 1, minWidth: 0, gap: space.sm, marginVertical: -space.xs },
});
