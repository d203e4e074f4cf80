import type { BarPatch } from "@/scanning/camera/browser/bar-patches";

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A patch's sides fall on whole tiles, so its bars may end this many pixels short of them. */
const PATCH_SLACK = 20;

/** Whether any of the line between two points shows, when the picture's middle fills the preview. */
export function lineShows([from, to]: [Point, Point], picture: Size, preview: Size): boolean {
  const scale = Math.max(preview.width / picture.width, preview.height / picture.height);
  function overlaps(a: number, b: number, whole: number, shown: number): boolean {
    const hidden = (whole - shown / scale) / 2;
    return Math.max(a, b) >= hidden && Math.min(a, b) <= whole - hidden;
  }
  return (
    overlaps(from.x, to.x, picture.width, preview.width) &&
    overlaps(from.y, to.y, picture.height, preview.height)
  );
}

/** The two ends of the bar in a patch's middle. A label shows when some of that bar does. */
export function middleBar({ angle, left, right, top, bottom }: BarPatch): [Point, Point] {
  const across = (left + right) / 2;
  const slack = Math.min(PATCH_SLACK, (bottom - top) / 2);
  function pointAt(along: number): Point {
    return {
      x: across * Math.cos(angle) - along * Math.sin(angle),
      y: across * Math.sin(angle) + along * Math.cos(angle),
    };
  }
  return [pointAt(top + slack), pointAt(bottom - slack)];
}
