import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { memo, type ReactNode } from "react";
import { IconButton } from "@/components/ui/button";
import { useWords } from "@/i18n/use-words";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import type { ZoomStep } from "@/scanning/camera/camera-props";

const NEXT_ZOOM: Record<ZoomStep, ZoomStep> = { 0: 1, 1: 2, 2: 0 };

export const CameraControls = memo(function CameraControls(): ReactNode {
  const { t } = useWords();
  const { cameraOn, torch, zoom } = usePreferences();
  return (
    <>
      <IconButton
        icon={torch ? Flashlight : FlashlightOff}
        label={t("scanner.torch")}
        on={torch}
        disabled={!cameraOn}
        onPress={() => setPreferences({ torch: !torch })}
      />
      <IconButton
        icon={zoom === 2 ? ZoomOut : ZoomIn}
        label={t("scanner.zoom", { step: zoom + 1 })}
        filled={zoom > 0}
        disabled={!cameraOn}
        onPress={() => setPreferences({ zoom: NEXT_ZOOM[zoom] })}
      />
      <IconButton
        icon={cameraOn ? Camera : CameraOff}
        label={t("scanner.camera")}
        on={cameraOn}
        onPress={() => setPreferences({ cameraOn: !cameraOn })}
      />
    </>
  );
});
