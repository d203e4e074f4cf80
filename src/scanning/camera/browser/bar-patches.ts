/** An area of parallel lines, which may be a barcode. Its sides are in the picture turned by `angle`. */
export interface BarPatch {
  /** The direction across the bars, in radians clockwise from the picture's rows. */
  angle: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  contrast: number;
}

const TILE = 24;
const STEP = 3;
/** How much of a tile's contrast must run in one direction. Text and noise have far less. */
const MIN_AGREEMENT = 0.6;
const MAX_BEND = (10 * Math.PI) / 180;
/** A single edge, such as a label's or a book's, makes a patch narrower than this. */
const MIN_WIDTH = 3 * TILE;

/** `cos` and `sin` sum the gradients at twice their angle, where a bar's two edges agree. */
interface Tile {
  x: number;
  y: number;
  cos: number;
  sin: number;
}

/** Green stands for brightness. */
function brightness(data: Uint8ClampedArray, pixel: number): number {
  return data[pixel * 4 + 1] ?? 0;
}

function stripedTile({ data, width }: ImageData, left: number, top: number): Tile | null {
  let cos = 0;
  let sin = 0;
  let contrast = 0;
  for (let y = top + 1; y < top + TILE; y += STEP) {
    for (let x = left + 1; x < left + TILE; x += STEP) {
      const at = y * width + x;
      const falling = brightness(data, at + width + 1) - brightness(data, at - width - 1);
      const rising = brightness(data, at - width + 1) - brightness(data, at + width - 1);
      const right = brightness(data, at + 1) - brightness(data, at - 1);
      const down = brightness(data, at + width) - brightness(data, at - width);
      // Scharr's weights keep the angle true for bars only two pixels wide.
      const dx = 10 * right + 3 * (falling + rising);
      const dy = 10 * down + 3 * (falling - rising);
      cos += dx * dx - dy * dy;
      sin += 2 * dx * dy;
      contrast += dx * dx + dy * dy;
    }
  }
  if (Math.hypot(cos, sin) <= MIN_AGREEMENT * contrast) return null;
  return { x: left + TILE / 2, y: top + TILE / 2, cos, sin };
}

function bend(a: Tile, b: Tile): number {
  return Math.abs(Math.atan2(a.cos * b.sin - a.sin * b.cos, a.cos * b.cos + a.sin * b.sin)) / 2;
}

function patchOf(tiles: readonly Tile[]): BarPatch {
  const cos = tiles.reduce((sum, tile) => sum + tile.cos, 0);
  const sin = tiles.reduce((sum, tile) => sum + tile.sin, 0);
  const angle = Math.atan2(sin, cos) / 2;
  const across = tiles.map(({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle));
  const along = tiles.map(({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle));
  return {
    angle,
    left: Math.min(...across) - TILE / 2,
    right: Math.max(...across) + TILE / 2,
    top: Math.min(...along) - TILE / 2,
    bottom: Math.max(...along) + TILE / 2,
    contrast: Math.hypot(cos, sin),
  };
}

/** The picture's areas of parallel lines, those with the most contrast first. */
export function findBarPatches(picture: ImageData): BarPatch[] {
  const free = new Map<number, Tile>();
  const row = picture.width;
  for (let top = 0; top + TILE <= picture.height; top += TILE) {
    for (let left = 0; left + TILE <= picture.width; left += TILE) {
      const tile = stripedTile(picture, left, top);
      if (tile) free.set(tile.y * row + tile.x, tile);
    }
  }

  const neighbours = [-TILE, TILE, -TILE * row, TILE * row];
  const patches = [];
  for (const [key, first] of free) {
    free.delete(key);
    const tiles = [first];
    for (const tile of tiles) {
      for (const offset of neighbours) {
        const nextKey = tile.y * row + tile.x + offset;
        const next = free.get(nextKey);
        if (next && bend(tile, next) < MAX_BEND && free.delete(nextKey)) tiles.push(next);
      }
    }
    const patch = patchOf(tiles);
    if (patch.right - patch.left >= MIN_WIDTH) patches.push(patch);
  }
  return patches.sort((a, b) => b.contrast - a.contrast);
}
