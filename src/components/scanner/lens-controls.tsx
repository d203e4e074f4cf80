import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { useWords } from "@/i18n/use-words";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import type { ZoomStep } from "@/scanning/camera/camera-props";
import { layout } from "@/styles/layout";
import { radius, space, themed } from "@/styles/theme";

const NEXT_ZOOM: Record<ZoomStep, ZoomStep> = { 0: 1, 1: 2, 2: 0 };

/** Torch and zoom, in the preview's lower corners. */
export function LensControls(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { torch, zoom } = usePreferences();
  return (
    <View style={[styles.corners, layout.seeThrough]}>
      <View style={styles.plate}>
        <IconButton
          icon={torch ? Flashlight : FlashlightOff}
          label={t("scanner.torch")}
          on={torch}
          onPress={() => setPreferences({ torch: !torch })}
        />
      </View>
      <View style={styles.plate}>
        <IconButton
          icon={zoom === 2 ? ZoomOut : ZoomIn}
          label={t("scanner.zoom", { step: zoom + 1 })}
          filled={zoom > 0}
          onPress={() => setPreferences({ zoom: NEXT_ZOOM[zoom] })}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  corners: {
    position: "absolute",
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  plate: { borderRadius: radius.control, backgroundColor: colors.page, opacity: 0.9 },
}));
