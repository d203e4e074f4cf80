import type { ReactNode } from "react";
import type { CameraRead, Symbology } from "@/scanning/symbology";

export type CameraState = "starting" | "running" | "denied" | "missing" | "failed";

/** No zoom, a little, and more. What each step magnifies depends on the device. */
export type ZoomStep = 0 | 1 | 2;

/** The camera runs while it is mounted. It fills its parent and fits the whole picture into it. */
export interface CameraProps {
  symbologies: readonly Symbology[];
  torch: boolean;
  zoom: ZoomStep;
  /** Called for every read of every frame; the read gate decides which of them are scans. */
  onRead: (read: CameraRead) => void;
  onState: (state: CameraState) => void;
  /** Drawn over the picture, in a box of the picture's size. */
  children: ReactNode;
}
