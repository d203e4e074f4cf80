// Draws the icons and splash images in assets/images: book spines that stand like a barcode's bars,
// inside the scanner's frame.
import sharp from "sharp";

const GOLD = "#c69700";
const BLUE = "#5aa0ee";
const INK = "#26262b";
const PAPER = "#fffefc";

// The mark is drawn around the origin, 100 units wide.
const SHELF = 24;
const SPINES = [
  { x: -33, width: 12, height: 48, lean: 0 },
  { x: -17.5, width: 4, height: 42, lean: 0 },
  { x: -10, width: 9, height: 48, lean: 0 },
  { x: 2.5, width: 4, height: 44, lean: 0 },
  { x: 22, width: 11, height: 46, lean: -15 },
];

function spine({ x, width, height, lean }: (typeof SPINES)[number]): string {
  // The call number's label is a hole, so that the mark also works in one colour.
  const label = width > 8 ? `M${x + 2.5} ${SHELF - 13}h${width - 5}v7h${5 - width}z` : "";
  const outline = `M${x} ${SHELF}h${width}v${-height}h${-width}z`;
  return `<path d="${outline}${label}" transform="rotate(${lean} ${x} ${SHELF})"/>`;
}

function mark(books: string, frame: string): string {
  const corners = ["1 1", "-1 1", "1 -1", "-1 -1"].map(
    (flip) => `<path d="M-47 -22v-8a9 9 0 0 1 9 -9h8" transform="scale(${flip})"/>`,
  );
  return `<g fill="${books}" fill-rule="evenodd">${SPINES.map(spine).join("")}</g>
    <g fill="none" stroke="${frame}" stroke-width="5" stroke-linecap="round">${corners.join("")}</g>`;
}

/** `span` is the picture's width in the mark's units. */
function picture(content: string, span: number, pixels = 1024) {
  const box = `${-span / 2} ${-span / 2} ${span} ${span}`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${content}</svg>`,
    ),
  );
}

const TILE = `<rect x="-58" y="-58" width="116" height="116" rx="22" fill="${GOLD}"/>`;

const PICTURES = {
  // iOS refuses an icon with transparency.
  icon: picture(mark(INK, PAPER), 140).flatten({ background: GOLD }),
  // Android may cut away everything outside the middle 61%.
  "adaptive-icon": picture(mark(INK, PAPER), 208),
  favicon: picture(TILE + mark(INK, PAPER), 116, 96),
  "splash-light": picture(mark(INK, GOLD), 130),
  "splash-dark": picture(mark(PAPER, BLUE), 130),
};

void Promise.all(
  Object.entries(PICTURES).map(([name, image]) => image.png().toFile(`assets/images/${name}.png`)),
);
