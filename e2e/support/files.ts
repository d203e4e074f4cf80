import { readFile } from "node:fs/promises";
import { tap } from "./app";

export async function download(page, testId) {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, testId)]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
}

export async function chooseFile(page, testId, name, contents) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, testId)]);
  const buffer = Buffer.from(contents);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
}
