import * as camera from "@/i18n/staged/camera";
import * as circulation from "@/i18n/staged/circulation";
import * as files from "@/i18n/staged/files";
import * as lists from "@/i18n/staged/lists";
import * as queue from "@/i18n/staged/queue";
import * as scanner from "@/i18n/staged/scanner";
import * as shelf from "@/i18n/staged/shelf";
import * as shell from "@/i18n/staged/shell";
import * as sierra from "@/i18n/staged/sierra";
import * as storage from "@/i18n/staged/storage";

// New texts and problem codes, by feature, until they are complete in every language.
export const STAGED = [
  camera.texts,
  circulation.texts,
  files.texts,
  lists.texts,
  queue.texts,
  scanner.texts,
  shelf.texts,
  shell.texts,
  sierra.texts,
  storage.texts,
] as const;
export const STAGED_CODES = [
  ...camera.codes,
  ...circulation.codes,
  ...files.codes,
  ...lists.codes,
  ...queue.codes,
  ...scanner.codes,
  ...shelf.codes,
  ...shell.codes,
  ...sierra.codes,
  ...storage.codes,
] as const;
