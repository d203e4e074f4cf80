import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Box, VERBATIM } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { lastRead } from "@/lists/refresh";
import type { WorkList } from "@/lists/work-list";

const SEARCH_LENGTH = 100;
const TIME = { hour: "numeric", minute: "2-digit" } as const;

/** The list's name, and how fresh its facts are. */
export function ListTitle({ list }: { list: WorkList }): ReactNode {
  const { t, date, language } = useWords();
  const read = lastRead(list);
  return (
    <View style={styles.title}>
      <Text role="heading" size="large" numberOfLines={read ? 1 : 2}>
        {list.name}
      </Text>
      {read && (
        <Text testID="list-read" size="small" muted numberOfLines={1}>
          {t("list.lastRead", {
            date: date(read),
            time: new Date(read).toLocaleTimeString(language, TIME),
          })}
        </Text>
      )}
    </View>
  );
}

interface SearchProps {
  search: string;
  onSearch: (search: string) => void;
}

export function SearchField({ search, onSearch }: SearchProps): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.title}>
      <Box
        {...VERBATIM}
        autoFocus
        testID="list-search"
        label={t("list.search")}
        placeholder={t("list.search")}
        enterKeyHint="search"
        maxLength={SEARCH_LENGTH}
        value={search}
        onChangeText={onSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
});
