/** An area of parallel lines, which may be a barcode. */
export interface BarPatch {
  /** The direction across the bars, in radians clockwise from the picture's rows. */
  angle: number;
  /** The centres of the tiles that it covers. */
  tiles: { x: number; y: number }[];
}

export const TILE = 24;
const STEP = 3;
/** How much of a tile's contrast must run in one direction. Text and noise have far less. */
const MIN_AGREEMENT = 0.6;
const MAX_BEND = (10 * Math.PI) / 180;
const MIN_TILES = 4;

/** `cos` and `sin` sum the gradients at twice their angle, where a bar's two edges agree. */
interface Tile {
  x: number;
  y: number;
  cos: number;
  sin: number;
}

/** Green stands for brightness. */
export function brightness({ data, width }: ImageData, x: number, y: number): number {
  return data[(y * width + x) * 4 + 1] ?? 0;
}

function stripedTile(picture: ImageData, left: number, top: number): Tile | null {
  let cos = 0;
  let sin = 0;
  let contrast = 0;
  for (let y = top + 1; y < top + TILE; y += STEP) {
    for (let x = left + 1; x < left + TILE; x += STEP) {
      // Scharr's weights keep the angle true for bars only two pixels wide.
      const falling = brightness(picture, x + 1, y + 1) - brightness(picture, x - 1, y - 1);
      const rising = brightness(picture, x + 1, y - 1) - brightness(picture, x - 1, y + 1);
      const right = brightness(picture, x + 1, y) - brightness(picture, x - 1, y);
      const down = brightness(picture, x, y + 1) - brightness(picture, x, y - 1);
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
    let cos = 0;
    let sin = 0;
    for (const tile of tiles) {
      cos += tile.cos;
      sin += tile.sin;
      for (const offset of neighbours) {
        const nextKey = tile.y * row + tile.x + offset;
        const next = free.get(nextKey);
        if (next && bend(tile, next) < MAX_BEND && free.delete(nextKey)) tiles.push(next);
      }
    }
    if (tiles.length < MIN_TILES) continue;
    patches.push({ angle: Math.atan2(sin, cos) / 2, tiles, strength: Math.hypot(cos, sin) });
  }
  return patches.sort((a, b) => b.strength - a.strength);
}
