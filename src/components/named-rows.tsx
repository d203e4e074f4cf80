import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";

/** A sheet draws all of its rows at once. */
const MOST_NAMED = 200;

interface Props<Row> {
  rows: readonly Row[];
  describe: (row: Row) => { name: string; detail: string };
}

/** Names what was skipped or left out, each with its reason. */
export function NamedRows<Row>({ rows, describe }: Props<Row>): ReactNode {
  const { t } = useWords();
  return (
    <>
      {rows
        .slice(0, MOST_NAMED)
        .map(describe)
        .map(({ name, detail }, index) => (
          <View key={index} style={layout.lines}>
            <Text>{name}</Text>
            <Text size="small" muted>
              {detail}
            </Text>
          </View>
        ))}
      {rows.length > MOST_NAMED && (
        <Text muted>{t("common.andMore", { count: rows.length - MOST_NAMED })}</Text>
      )}
    </>
  );
}
