import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import type { Task } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { blamesName } from "@/lists/names";

interface Props {
  title: string;
  label: string;
  submitLabel: string;
  initial?: string;
  task: Pick<Task<string, unknown>, "run" | "running" | "problem">;
  autoFocus?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one name: of a new list, a renamed one, a move's target or a review file. */
export function NameSheet(props: Props): ReactNode {
  const {
    title,
    label,
    submitLabel,
    initial = "",
    task,
    autoFocus = true,
    onClose,
    children,
  } = props;
  const words = useWords();
  const [typed, setName] = useState<string>();
  const name = typed ?? initial;
  const [edited, setEdited] = useState(false);
  const { problem } = task;
  const nameProblem = problem && blamesName(problem) ? problem : null;

  function submit(): void {
    setEdited(false);
    task.run(name);
  }

  const button = (
    <Button
      grow
      guard
      testID="name-submit"
      look="accent"
      label={submitLabel}
      busy={task.running}
      onPress={submit}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      holdsWork={name !== initial || task.running}
      buttons={button}
    >
      <Field
        testID="name-field"
        label={label}
        value={name}
        error={nameProblem && !edited ? words.problem(nameProblem) : null}
        refusal={nameProblem}
        autoFocus={autoFocus}
        selectTextOnFocus={initial !== ""}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => {
          setName(text);
          setEdited(true);
        }}
        onSubmitEditing={submit}
      />
      {!nameProblem && <Failure problem={problem} />}
      {children}
    </Sheet>
  );
}
