import { useEffect, useRef } from "react";
import { wordingOf } from "@/components/outgoing/wording";
import type { TextFile } from "@/files/text-file";
import { useWords } from "@/i18n/use-words";
import { csvFile } from "@/lists/send-file";
import type { Outgoing } from "@/lists/send-scope";

/** Lets the sheet finish opening, and a list that is still changing come to rest. */
const SETTLE_MS = 200;

/** Writes the CSV while staff read the sheet, so that a long list's is ready at their tap. */
export function usePreparedCsv(listName: string, outgoing: Outgoing): () => Promise<TextFile> {
  const words = useWords();
  const prepared = useRef<Promise<TextFile>>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      prepared.current = csvFile(listName, outgoing, wordingOf(words));
      // The tap tells of a file that cannot be made.
      prepared.current.catch(() => {});
    }, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      prepared.current = null;
    };
  }, [listName, outgoing, words]);
  return () => prepared.current ?? csvFile(listName, outgoing, wordingOf(words));
}
