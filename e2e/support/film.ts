import { writeFile } from "node:fs/promises";
import bwip from "bwip-js/node";
import sharp from "sharp";
import type { Symbology } from "../../src/scanning/symbology";

export interface Label {
  symbology: Symbology;
  /** Without Codabar's start and stop letters. */
  text: string;
}

/** A stretch of film. With neither a label nor a photo it shows an empty book cover. */
export interface Shot {
  ms: number;
  label?: Label;
  /** The path of a picture, shown whole and at most twice its size. */
  photo?: string;
  /** Degrees clockwise. */
  tilt?: number;
  /** Where in the free room it lies, from 0 (left, top) to 1. The default is the centre. */
  at?: { x: number; y: number };
}

interface Picture {
  width: number;
  height: number;
}

const WIDE: Picture = { width: 1280, height: 720 };
/** What the camera of a phone that is held upright gives. */
export const UPRIGHT: Picture = { width: 720, height: 1280 };
/** Chromium plays an .mjpeg file at this rate, in a loop. */
export const FRAMES_PER_SECOND = 30;
/** A hand never holds still: a shot's frames take turns at these extra tilts, with new noise. */
const SHAKES = [0, 0.5, -0.3, 0.2];
const NOISE = 12;
const COVER = "#8c8c8c";
const PAPER = "#ebebeb";

const ENCODERS: Record<Symbology, string> = {
  codabar: "rationalizedCodabar",
  code39: "code39",
  code128: "code128",
  code93: "code93",
  ean: "ean13",
  itf: "interleaved2of5",
};

function printLabel({ symbology, text }: Label): Promise<Buffer> {
  return bwip.toBuffer({
    bcid: ENCODERS[symbology],
    text: symbology === "codabar" ? `A${text}B` : text,
    includecheck: symbology === "code93",
    includetext: true,
    scale: 3,
    height: 12,
    paddingwidth: 14,
    paddingheight: 8,
    barcolor: "282828",
    backgroundcolor: PAPER.slice(1),
  });
}

async function place(picture: Buffer | string, shot: Shot, shake: number, frame: Picture) {
  const tilt = (shot.tilt ?? 0) + shake;
  const { width, height } = await sharp(picture).metadata();
  const sin = Math.abs(Math.sin((tilt * Math.PI) / 180));
  const cos = Math.abs(Math.cos((tilt * Math.PI) / 180));
  const scale = Math.min(
    shot.photo ? 2 : 1,
    (frame.width - 8) / (width * cos + height * sin),
    (frame.height - 8) / (width * sin + height * cos),
  );
  const sized = await sharp(picture)
    .flatten({ background: PAPER })
    .resize(Math.floor(width * scale))
    .toColourspace("srgb")
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { data, info } = await sharp(sized)
    .rotate(tilt, { background: "#0000" })
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const { x, y } = shot.at ?? { x: 0.5, y: 0.5 };
  const left = Math.round((frame.width - info.width) * x);
  return { input: data, left, top: Math.round((frame.height - info.height) * y) };
}

/**
 * The grey that a quarter of the photo is lighter than. Photos cut off at the bars need paper
 * around them, and a brighter surround would spoil a decoder's threshold for a dim photo.
 */
async function paperTone(photo: string) {
  const greys = await sharp(photo).flatten({ background: PAPER }).greyscale().raw().toBuffer();
  const tone = greys.sort()[Math.floor(greys.length * 0.75)];
  return { r: tone, g: tone, b: tone };
}

/** One frame as a camera would give it: a little soft, noisy and compressed. */
async function shootFrame(
  shot: Shot,
  shake: number,
  seed: number,
  frame: Picture,
): Promise<Buffer> {
  const picture = shot.label ? await printLabel(shot.label) : shot.photo;
  const background = shot.photo ? await paperTone(shot.photo) : COVER;
  const raw = { ...frame, channels: 3 } as const;
  const scene = await sharp({ create: { ...raw, background } })
    .composite(picture ? [await place(picture, shot, shake, frame)] : [])
    .removeAlpha()
    .raw()
    .toBuffer();
  const pixels = new Uint8ClampedArray(await sharp(scene, { raw }).blur(0.7).raw().toBuffer());
  let random = seed;
  for (let index = 0; index < pixels.length; index++) {
    random = (Math.imul(random, 1664525) + 1013904223) >>> 0;
    pixels[index] += (random / 2 ** 32 - 0.5) * 2 * NOISE;
  }
  return sharp(pixels, { raw }).jpeg({ quality: 80 }).toBuffer();
}

/** Writes the shots to `file`, which must end in .mjpeg. The same shots give the same film. */
export async function makeFilm(
  file: string,
  shots: readonly Shot[],
  picture = WIDE,
): Promise<void> {
  const frames: Buffer[] = [];
  let elapsed = 0;
  for (const shot of shots) {
    elapsed += shot.ms;
    const count = Math.round((elapsed * FRAMES_PER_SECOND) / 1000) - frames.length;
    const shakes = SHAKES.slice(0, shot.label || shot.photo ? count : 1);
    const takes = await Promise.all(
      shakes.map((shake, index) => shootFrame(shot, shake, frames.length + index, picture)),
    );
    for (let index = 0; index < count; index++) frames.push(takes[index % takes.length]);
  }
  await writeFile(file, frames);
}

/** Makes Chromium show the film as its camera, from the start each time that the camera opens. */
export function filmFlags(file: string): string[] {
  return ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${file}`];
}
