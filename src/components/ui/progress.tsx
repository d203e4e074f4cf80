import type { ReactNode } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { space, themed } from "@/styles/theme";

interface Props {
  progress?: { done: number; total: number | null } | null;
  label?: string;
  onCancel?: () => void;
}

export function ProgressLine({ progress, label, onCancel }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const total = progress?.total ?? null;
  const done = progress?.done ?? 0;
  const text =
    label ?? (total === null ? t("common.loading") : t("common.progress", { done, total }));
  return (
    <View style={layout.row}>
      <View style={styles.line}>
        <Text muted>{text}</Text>
        <View aria-hidden style={styles.track}>
          <ProgressBar
            indeterminate={total === null}
            progress={total ? done / total : 0}
            style={styles.bar}
          />
        </View>
      </View>
      {onCancel && <Button label={t("common.cancel")} onPress={onCancel} />}
    </View>
  );
}

const useStyles = themed(() => ({
  line: { flex: 1, gap: space.sm },
  track: { height: space.xs },
  bar: { height: space.xs, borderRadius: space.xs },
}));
