import { router } from "expo-router";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useWords } from "@/i18n/use-words";

interface Props {
  listId: string;
  /** False beside another main action. */
  leads?: boolean;
  disabled?: boolean;
}

export function ScanMoreButton({ listId, leads = true, disabled }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Button
      grow
      testID="scan-more"
      look={leads ? "accent" : "outline"}
      disabled={disabled}
      icon={leads ? ScanBarcode : undefined}
      label={t("list.scanMore")}
      onPress={() => router.push(`/lists/${listId}/scan`)}
    />
  );
}
