import type { ReactNode } from "react";
import type { CameraRead, Symbology } from "@/scanning/symbology";

export type CameraState = "starting" | "running" | "denied" | "missing" | "failed";

/** No zoom, a little, and more. What each step magnifies depends on the device. */
export type ZoomStep = 0 | 1 | 2;

/** The camera runs while it is mounted. The middle of its picture fills the parent. */
export interface CameraProps {
  symbologies: readonly Symbology[];
  torch: boolean;
  zoom: ZoomStep;
  /** Called in every frame for each label that shows; the read gate decides which of them are scans. */
  onRead: (read: CameraRead) => void;
  onState: (state: CameraState) => void;
  /** Drawn over the part of the picture that shows. */
  children: ReactNode;
}
