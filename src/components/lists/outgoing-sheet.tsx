import { useState, type ReactNode } from "react";
import type { OpenList } from "@/components/lists/with-list";
import { EmailSheet } from "@/components/outgoing/email-sheet";
import { SendSheet } from "@/components/outgoing/send-sheet";
import { ShareSheet } from "@/components/outgoing/share-sheet";
import { scopeOf } from "@/lists/send-scope";
import type { Entry } from "@/lists/work-list";

const SHEETS = { send: SendSheet, email: EmailSheet, share: ShareSheet };

interface Props extends OpenList {
  way: keyof typeof SHEETS;
  /** What the screen shows, in its order, or the selection. */
  shown?: readonly Entry[];
  /** The whole list, in the screen's order. */
  whole?: readonly Entry[];
  onClose: () => void;
}

/** Sends, mails or shares what the screen shows, and offers the whole list instead. */
export function OutgoingSheet(props: Props): ReactNode {
  const { way, list, contents, onClose } = props;
  const whole = props.whole ?? contents.entries.all;
  const shown = props.shown ?? whole;
  const [wantsWhole, onWantsWhole] = useState(false);
  const choice = {
    scope: scopeOf(contents, wantsWhole ? whole : shown),
    shown: shown.length,
    total: whole.length,
    wantsWhole,
    onWantsWhole,
  };
  const WaySheet = SHEETS[way];
  return <WaySheet list={list} choice={choice} onClose={onClose} />;
}
