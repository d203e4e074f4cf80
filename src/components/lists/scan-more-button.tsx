import { router } from "expo-router";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useWords } from "@/i18n/use-words";

export function ScanMoreButton({ listId }: { listId: string }): ReactNode {
  const { t } = useWords();
  return (
    <Button
      grow
      testID="scan-more"
      look="accent"
      icon={ScanBarcode}
      label={t("list.scanMore")}
      onPress={() => router.push(`/lists/${listId}/scan`)}
    />
  );
}
