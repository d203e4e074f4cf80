import type { BarcodePoint } from "expo-camera";
import { labelKey, type CameraRead } from "@/scanning/symbology";

/** iOS's slower reader reports a frame up to this long after Apple's own did. */
const READER_LAG_MS = 300;

/** A phone decodes its whole picture and shows only the middle. This tells which reads show. */
export class PhonePreview {
  private size = { width: Infinity, height: Infinity };
  private readonly lastOutside = new Map<string, number>();

  resize(size: { width: number; height: number }): void {
    this.size = size;
  }

  /**
   * `corners` are in the view's own points. A label shows when its centre does, since a tilted one
   * reaches past a low preview. iOS's slower reader gives no corners and looks across the picture's
   * middle, so its read counts unless the other reader has just seen that label outside.
   */
  shows(read: CameraRead, corners: readonly BarcodePoint[] | undefined, now: number): boolean {
    for (const [label, at] of this.lastOutside) {
      if (now - at > READER_LAG_MS) this.lastOutside.delete(label);
    }
    // A keyboard can squeeze the preview away.
    if (this.size.height === 0) return false;
    if (!corners?.length) return !this.lastOutside.has(labelKey(read));

    const x = corners.reduce((sum, corner) => sum + corner.x, 0) / corners.length;
    const y = corners.reduce((sum, corner) => sum + corner.y, 0) / corners.length;
    const inside = x >= 0 && x <= this.size.width && y >= 0 && y <= this.size.height;
    if (inside) this.lastOutside.delete(labelKey(read));
    else this.lastOutside.set(labelKey(read), now);
    return inside;
  }
}
