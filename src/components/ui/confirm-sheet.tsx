import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Failure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  look?: "danger" | "accent";
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactNode {
  const { title, body, confirmLabel, look = "danger", onConfirm, onClose, children } = props;
  const { t } = useWords();
  const task = useTask(onConfirm, onClose);
  const buttons = (
    <>
      <Button grow guard label={t("common.cancel")} onPress={onClose} />
      <Button
        grow
        guard
        testID="confirm"
        look={look}
        label={confirmLabel}
        busy={task.running}
        onPress={() => task.run()}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} buttons={buttons}>
      <Text>{body}</Text>
      {children}
      <Failure problem={task.problem} />
    </Sheet>
  );
}
