import { useState, type ReactNode } from "react";
import { useListContents } from "@/components/lists/use-list-contents";
import { useOrderedEntries } from "@/components/lists/use-shelf-work";
import { EmailSheet } from "@/components/outgoing/email-sheet";
import type { Part } from "@/components/outgoing/scope-choice";
import { SendSheet } from "@/components/outgoing/send-sheet";
import { ShareSheet } from "@/components/outgoing/share-sheet";
import { useWords } from "@/i18n/use-words";
import { viewOf } from "@/lists/list-view";
import { freeName } from "@/lists/names";
import { scopeOf } from "@/lists/send-scope";
import type { Entry, WorkList } from "@/lists/work-list";
import { usePreferences } from "@/preferences/preferences";

const SHEETS = { send: SendSheet, email: EmailSheet, share: ShareSheet };

export type Way = keyof typeof SHEETS;

interface Props {
  way: Way;
  list: WorkList;
  /** What the screen shows, in its order, or the selection. */
  part?: Part;
  /** The whole list in its screen's order. Away from that, it leaves in the order that it would open in. */
  inOrder?: readonly Entry[];
  onClose: () => void;
}

/** Sends, mails or shares what the screen shows, and offers the whole list instead. */
export function OutgoingSheet({ way, list, part, inOrder, onClose }: Props): ReactNode {
  const { t } = useWords();
  const contents = useListContents(list.id);
  const usualOrder = usePreferences((chosen) => chosen.entryOrder);
  const { order } = viewOf(list, usualOrder);
  const ordered = useOrderedEntries(inOrder ? undefined : contents?.entries.all, order);
  const [wantsWhole, onWantsWhole] = useState(false);
  const whole = inOrder ?? ordered?.entries;
  if (!contents || !whole) return null;

  const group = wantsWhole ? undefined : part?.name;
  const choice = {
    name: group
      ? freeName(t("common.labelled", { label: group, value: list.name }), [])
      : list.name,
    isGroup: group !== undefined,
    scope: part && !wantsWhole ? part.scope : scopeOf(contents, whole),
    part,
    total: whole.length,
    wantsWhole,
    onWantsWhole,
  };
  const WaySheet = SHEETS[way];
  return <WaySheet list={list} choice={choice} onClose={onClose} />;
}
