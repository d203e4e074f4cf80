import { onTestFinished } from "vitest";
import type { ScanMode } from "@/lists/scanning";
import type { Card, Signal } from "@/lists/verdict";
import { spelt, type openPhone } from "./phone";
import { rest } from "./rest";

type Phone = Awaited<ReturnType<typeof openPhone>>;

/** A list's scan session, with what a screen would have shown and sounded. */
export async function openScanner(
  phone: Phone,
  listId: string,
  mode: ScanMode = "add",
  language = "en",
) {
  const list = (await phone.rows(phone.lists.lists)).find(({ id }) => id === listId);
  await phone.contents(listId);
  const session = phone.scanning.sessionFor(list, mode);
  const heard: Signal[] = [];
  const audience = { language, onSignal: (signal: Signal) => void heard.push(signal) };
  let close = session.open(audience);
  onTestFinished(() => close());
  await rest();
  const scanner = {
    session,
    heard,
    view: () => session.state.getState(),
    hand: () => session.state.getState().hand as Card,
    leave: () => close(),
    comeBack: () => void (close = session.open(audience)),
    /** Gives the card, and the sounds that the scan made. */
    async scan(label: Parameters<typeof spelt>[0]) {
      heard.length = 0;
      await session.scan(spelt(label));
      await rest();
      return { ...scanner.hand(), heard: [...heard] };
    },
  };
  return scanner;
}
