// Writes the scanner's sounds to assets/sounds.
import { writeFileSync } from "node:fs";
import type { Cue } from "@/scanning/feedback/cue";

const RATE = 22_050;

interface Note {
  hertz: number;
  ms: number;
  /** The second, third and later harmonics' strength. Small speakers need them for low notes. */
  harmonics?: number[];
  volume?: number;
}

function rest(ms: number): Note {
  return { hertz: 0, ms };
}

/** An outcome can start together with the read's tick, so it first keeps quiet for that long. */
const AFTER_TICK = rest(60);
const SOFT = [0.25];
const HARSH = [0.8, 0.9, 0.6, 0.6, 0.4, 0.3];

// Each has its own rhythm and direction as well as its own pitch, which few can tell apart alone.
const SOUNDS: Record<Cue, Note[]> = {
  /** A tick. */
  read: [{ hertz: 2637, ms: 30, volume: 0.5 }],
  /** A quick step up. */
  added: [AFTER_TICK, { hertz: 1319, ms: 55 }, { hertz: 1760, ms: 95 }],
  /** A high warble. */
  attention: [AFTER_TICK, ...[2093, 1568, 2093, 1568, 2093].map((hertz) => ({ hertz, ms: 75 }))],
  /** One soft, level note. */
  waiting: [AFTER_TICK, { hertz: 880, ms: 200, harmonics: SOFT, volume: 0.5 }],
  /** Two knocks. */
  duplicate: [
    AFTER_TICK,
    { hertz: 659, ms: 70, harmonics: SOFT },
    rest(70),
    { hertz: 659, ms: 70, harmonics: SOFT },
  ],
  /** A rising fanfare. */
  found: [
    AFTER_TICK,
    ...[1047, 1319, 1568].map((hertz) => ({ hertz, ms: 60 })),
    { hertz: 2093, ms: 180 },
  ],
  /** One short, low knock. */
  miss: [AFTER_TICK, { hertz: 440, ms: 90, harmonics: SOFT }],
  /** Two slow steps down. */
  misplaced: [
    AFTER_TICK,
    ...[1568, 1175, 784].map((hertz) => ({ hertz, ms: 140, harmonics: SOFT })),
  ],
  /** A long, falling buzz. */
  failed: [
    AFTER_TICK,
    { hertz: 330, ms: 160, harmonics: HARSH },
    { hertz: 233, ms: 320, harmonics: HARSH },
  ],
};

function samplesOf({ hertz, ms, harmonics = [], volume = 0.75 }: Note): number[] {
  const strengths = [1, ...harmonics];
  const wave = Array.from({ length: Math.round((RATE * ms) / 1000) }, (_, index) => {
    const phase = (2 * Math.PI * hertz * index) / RATE;
    return strengths.reduce((sum, strength, n) => sum + strength * Math.sin(phase * (n + 1)), 0);
  });
  const peak = Math.max(1, ...wave);
  // A note that starts or stops at full strength clicks.
  return wave.map((value, index) => {
    const fade = Math.min(1, index / (RATE * 0.003), (wave.length - index) / (RATE * 0.015));
    return (value / peak) * volume * fade;
  });
}

/** 16-bit mono PCM. */
function wav(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write("data", 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((value, index) => file.writeInt16LE(Math.round(value * 32_767), 44 + index * 2));
  return file;
}

for (const [cue, notes] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${cue}.wav`, wav(notes.flatMap(samplesOf)));
}
