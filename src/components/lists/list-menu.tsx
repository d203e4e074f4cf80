import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Send from "lucide-react-native/icons/send";
import Share2 from "lucide-react-native/icons/share-2";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { DeleteListSheet, RenameSheet, RestartSheet } from "@/components/lists/list-sheets";
import { OutgoingSheet, type Way } from "@/components/lists/outgoing-sheet";
import type { Part } from "@/components/outgoing/scope-choice";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { useWords } from "@/i18n/use-words";
import type { Entry, WorkList } from "@/lists/work-list";

/** The menu itself, or a sheet that it leads to. */
export type ListAction = "menu" | "rename" | "delete" | "restart" | Way;

/** What only the list's own screen can do. From elsewhere, the menu opens that screen with it. */
export type Errand = "select" | "refresh";

interface Props {
  list: WorkList;
  action: ListAction;
  onAction: (action: ListAction | null) => void;
  onDeleted?: () => void;
  /** What Send, Email and Share take unless staff ask for the whole list. */
  part?: Part;
  /** Given by the list's own screen. */
  onScreen?: { whole: readonly Entry[]; onErrand: (errand: Errand) => void };
}

/** A list's one menu, wherever it is opened. */
export function ListMenu({ list, action, onAction, onDeleted, part, onScreen }: Props): ReactNode {
  const { t } = useWords();
  const summary = useListSummaries().find(({ id }) => id === list.id);
  function close(): void {
    onAction(null);
  }
  function run(errand?: Errand): void {
    if (onScreen && errand) onScreen.onErrand(errand);
    else router.push({ pathname: "/lists/[id]", params: { id: list.id, errand } });
  }

  if (!summary) return null;
  if (action === "rename") return <RenameSheet list={summary} onClose={close} />;
  if (action === "restart") return <RestartSheet list={summary} onClose={close} />;
  if (action === "delete") {
    return <DeleteListSheet list={summary} onDeleted={onDeleted} onClose={close} />;
  }
  if (action !== "menu") {
    return (
      <OutgoingSheet
        list={list}
        way={action}
        part={part}
        inOrder={onScreen?.whole}
        onClose={close}
      />
    );
  }

  const scans = { label: t("lists.showScans"), icon: ScanBarcode, onPress: () => run() };
  const restart = { label: t("list.restart"), icon: RotateCcw, onPress: () => onAction("restart") };
  const actions = [
    ...(list.source === "inventory" && !onScreen ? [scans] : []),
    { label: t("list.select"), icon: ListChecks, onPress: () => run("select") },
    { label: t("list.refresh"), icon: RefreshCw, onPress: () => run("refresh") },
    ...(summary.foundCount > 0 ? [restart] : []),
    { label: t("send.title"), icon: Send, onPress: () => onAction("send") },
    { label: t("email.title"), icon: Mail, onPress: () => onAction("email") },
    { label: t("share.title"), icon: Share2, onPress: () => onAction("share") },
    { label: t("lists.rename"), icon: Pencil, onPress: () => onAction("rename") },
    { label: t("common.delete"), icon: Trash2, onPress: () => onAction("delete") },
  ];
  return <MenuSheet title={list.name} actions={actions} onClose={close} />;
}
