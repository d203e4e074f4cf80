import { it } from "vitest";
import { expectWhole, readSample, SAMPLES } from "./support/sample";

it.each(SAMPLES)("opens every stored row of %s with every field", (name) =>
  expectWhole(readSample(name), readSample(name)),
);
