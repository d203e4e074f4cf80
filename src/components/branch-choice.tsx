import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";
import { ReadState } from "@/components/read-state";
import { Card, Row } from "@/components/ui/card";
import { EmptyLine, Failure } from "@/components/ui/notice";
import { useServerRead } from "@/components/use-server-read";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { PagingBranch } from "@/paging/paging";
import { layout } from "@/styles/layout";
import { useRows, useCarrel } from "@/carrel/use-carrel";

/** Asks for the branch, unless the library has only one. */
export function BranchChoice({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { t } = useWords();
  const { library, paging } = useCarrel();
  const read = useServerRead(["branches"], () => library.listBranches());
  const branches = read.result;
  const choosing = useTask((branch: PagingBranch) => paging.chooseBranch(branch), onChosen);

  const only = !onChosen && branches?.length === 1 ? branches[0] : undefined;
  const choose = useEffectEvent(choosing.run);
  useEffect(() => only && choose(only), [only]);

  if (!branches) return <ReadState read={read} />;
  if (branches.length === 0) return <EmptyLine>{t("paging.empty")}</EmptyLine>;
  return (
    <View style={layout.stack}>
      <Failure problem={choosing.problem} />
      <Card label={t("paging.chooseBranch")}>
        {branches.map((branch) => (
          <Row
            key={branch.id}
            guard
            testID="branch-row"
            label={branch.name}
            mark="opens"
            onPress={() => choosing.run(branch)}
          />
        ))}
      </Card>
    </View>
  );
}

/** Undefined until it has been read, and null until staff have chosen. */
export function useBranch(): PagingBranch | null | undefined {
  const rows = useRows(useCarrel().paging.branch);
  return rows ? (rows.find() ?? null) : undefined;
}

export function WithBranch({
  children,
}: {
  children: (branch: PagingBranch) => ReactNode;
}): ReactNode {
  const branch = useBranch();
  return branch === null ? <BranchChoice /> : branch && children(branch);
}
