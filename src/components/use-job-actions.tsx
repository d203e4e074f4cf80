import type { ReactNode } from "react";
import { View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { questionOf, type Use } from "@/circulation/use";
import { ItemChoice } from "@/components/item-choice";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import type { Job } from "@/sync/lane";

/** The answers to what a use asks of staff. Nothing for a use that asks nothing. */
export function UseJobActions({ job }: { job: Job<Use> }): ReactNode {
  const { t } = useWords();
  const { counter } = useCarrel();
  const saves = useSaves();
  const question = questionOf(job);
  if (!question) return null;
  const { candidates, scans = 1 } = job.work;

  return (
    <View style={layout.tight}>
      {question === "whichItem" ? (
        <Card
          label={t("list.choose")}
          help={scans > 1 ? t("countUse.chooseEach", { scans }) : undefined}
        >
          {candidates.map((item) => (
            <ItemChoice
              key={item.id}
              item={item}
              guard={String(scans)}
              onPress={() => saves.save(counter.choose(job.id, item))}
            />
          ))}
        </Card>
      ) : (
        <View style={layout.wrap}>
          <Button
            guard
            label={t("countUse.addOne")}
            onPress={() => saves.save(counter.countAnyway(job.id))}
          />
          <Button
            guard
            label={t("countUse.leave")}
            onPress={() => saves.save(counter.lane.remove(job.id))}
          />
        </View>
      )}
      <Failure problem={saves.problem} onDismiss={saves.dismiss} />
    </View>
  );
}
