import type { BarPatch } from "@/scanning/camera/browser/bar-patches";

const LINES = 32;
/** Samples for each pixel, so that a bar's edge can fall between two pixels. */
const STRETCH = 2;
/** Pixels added at both ends, for the quiet zones and for bars that the patch missed. */
const MARGIN = 160;
const BLUR_RADIUS = 2 * STRETCH;
const SHARPENING = 3;
/** Each sample is judged against this much of its line, which cancels shadows. */
const LIGHT_RADIUS = 60 * STRETCH;
/** A bar is darker than this share of its surroundings. Under 1, so that plain paper is white. */
const BAR_SHARE = 0.94;

/** Reads the green of the four pixels around a point. Outside the picture, its edge goes on. */
function brightnessAt({ data, width, height }: ImageData, atX: number, atY: number): number {
  const x = Math.max(0, Math.min(width - 2, atX));
  const y = Math.max(0, Math.min(height - 2, atY));
  const right = x - Math.floor(x);
  const down = y - Math.floor(y);
  const above = (Math.floor(y) * width + Math.floor(x)) * 4 + 1;
  const below = above + width * 4;
  const upper = (data[above] ?? 0) * (1 - right) + (data[above + 4] ?? 0) * right;
  const lower = (data[below] ?? 0) * (1 - right) + (data[below + 4] ?? 0) * right;
  return upper + (lower - upper) * down;
}

/** `sums` holds a line's running totals, starting with 0. */
function mean(sums: Float64Array, centre: number, radius: number): number {
  const from = Math.max(0, centre - radius);
  const to = Math.min(sums.length - 1, centre + radius + 1);
  return ((sums[to] ?? 0) - (sums[from] ?? 0)) / (to - from);
}

/** Lines drawn straight across a patch's bars, whatever their tilt, in pure black and white. */
export function uprightStrip(picture: ImageData, patch: BarPatch): ImageData {
  const cos = Math.cos(patch.angle);
  const sin = Math.sin(patch.angle);
  const left = patch.left - MARGIN;
  const width = Math.ceil((patch.right + MARGIN - left) * STRETCH);
  const pitch = (patch.bottom - patch.top) / LINES;

  const data = new Uint8ClampedArray(width * LINES * 4).fill(255);
  const sums = new Float64Array(width + 1);
  for (let line = 0; line < LINES; line++) {
    const v = patch.top + line * pitch;
    let total = 0;
    for (let column = 0; column < width; column++) {
      const u = left + column / STRETCH;
      total += brightnessAt(picture, u * cos - v * sin, u * sin + v * cos);
      sums[column + 1] = total;
    }
    for (let column = 0; column < width; column++) {
      const seen = mean(sums, column, 0);
      const sharpened = seen + SHARPENING * (seen - mean(sums, column, BLUR_RADIUS));
      if (sharpened >= BAR_SHARE * mean(sums, column, LIGHT_RADIUS)) continue;
      const pixel = (line * width + column) * 4;
      data[pixel] = data[pixel + 1] = data[pixel + 2] = 0;
    }
  }
  return { width, height: LINES, data, colorSpace: "srgb" };
}
