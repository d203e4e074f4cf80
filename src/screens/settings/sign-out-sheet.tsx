import type { ReactNode } from "react";
import { Card, Row } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useWords } from "@/i18n/use-words";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { useUnfinished } from "@/components/use-unfinished";
import { signOut } from "@/carrel/session";
import { useSignedIn } from "@/carrel/use-carrel";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const session = useSignedIn();
  const lists = useListSummaries();
  const unsent = useUnfinished();
  return (
    <ConfirmSheet
      title={t("settings.signOutTitle")}
      body={t("settings.signOutBody")}
      confirmLabel={t("settings.signOut")}
      onConfirm={() => signOut(session)}
      onClose={onClose}
    >
      {unsent.length > 0 && (
        <Card label={t("settings.signOutUnsent")}>
          {unsent.map(({ label, jobs }) => (
            <Row key={label} label={label} detail={t("common.waiting", { count: jobs.length })} />
          ))}
        </Card>
      )}
      {lists.length > 0 && (
        <Card label={t("settings.signOutLists", { count: lists.length })}>
          {lists.map(({ id, name, itemCount }) => (
            <Row key={id} label={name} detail={t("common.items", { count: itemCount })} />
          ))}
        </Card>
      )}
    </ConfirmSheet>
  );
}
