import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { signOut } from "@/carrel/session";
import { useSignedIn } from "@/carrel/use-carrel";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useWords } from "@/i18n/use-words";
import { UnsentWork } from "@/screens/settings/unsent-work";

interface Props {
  onSwitchUser: () => void;
  onClose: () => void;
}

export function SignOutSheet({ onSwitchUser, onClose }: Props): ReactNode {
  const { t } = useWords();
  const session = useSignedIn();
  const lists = useListSummaries();
  return (
    <ConfirmSheet
      title={t("settings.signOutTitle")}
      body={t(session.server ? "settings.signOutBody" : "settings.signOutDemoBody")}
      confirmLabel={t("settings.signOut")}
      onConfirm={() => signOut(session)}
      onClose={onClose}
    >
      <Button guard icon={Users} label={t("settings.switchUser")} onPress={onSwitchUser} />
      <UnsentWork label={t("settings.signOutUnsent")} />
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
