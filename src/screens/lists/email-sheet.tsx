import type { ReactNode } from "react";
import { OutgoingSheet } from "@/components/lists/outgoing-sheet";
import type { OpenList } from "@/components/lists/with-list";

export function EmailSheet(props: OpenList & { onClose: () => void }): ReactNode {
  return <OutgoingSheet way="email" {...props} />;
}
