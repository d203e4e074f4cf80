import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { EmptyLine } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { useCarrel } from "@/carrel/use-carrel";

export function InventoriesScreen(): ReactNode {
  const { t, date } = useWords();
  const { database, inventories } = useCarrel();
  const sessions = useListSummaries()
    .filter(({ source }) => source === "inventory")
    .reverse();
  const footer = (
    <Button
      grow
      testID="new-inventory"
      look="accent"
      icon={Plus}
      label={t("inventory.new")}
      onPress={() => router.push("/inventory/new")}
    />
  );
  return (
    <Screen scroll title={t("home.inventory")} footer={footer}>
      {sessions.length === 0 ? (
        <EmptyLine>{t("inventory.empty")}</EmptyLine>
      ) : (
        <Card>
          {sessions.map(({ id, name, itemCount, waitingCount, createdAt }) => {
            const counts = {
              scanned: itemCount + waitingCount,
              expected: database.count(inventories.expected(id)),
            };
            return (
              <Row
                key={id}
                testID="inventory-row"
                label={name}
                detail={`${t("inventory.counts", counts)} · ${date(createdAt)}`}
                mark="opens"
                onPress={() => router.push(`/inventory/${id}`)}
              />
            );
          })}
        </Card>
      )}
    </Screen>
  );
}
