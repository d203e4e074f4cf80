import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Input, VERBATIM } from "@/components/ui/field";
import { Tabs } from "@/components/ui/tabs";
import { useWords } from "@/i18n/use-words";
import type { ListView } from "@/lists/lines";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { layout } from "@/styles/layout";

export type Filter = Omit<ListView, "order">;

export function ListToolbar({
  filter,
  onFilter,
}: {
  filter: Filter;
  onFilter: (filter: Filter) => void;
}): ReactNode {
  const { t } = useWords();
  const byShelf = usePreferences((chosen) => chosen.entryOrder === "shelf");
  return (
    <>
      <Input
        {...VERBATIM}
        testID="list-search"
        label={t("list.search")}
        placeholder={t("list.search")}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        value={filter.search}
        onChangeText={(search) => onFilter({ ...filter, search })}
      />
      <View style={layout.wrap}>
        <Tabs
          options={[
            { value: false, label: t("list.all") },
            { value: true, label: t("list.starred") },
          ]}
          value={filter.starredOnly}
          onChange={(starredOnly) => onFilter({ ...filter, starredOnly })}
        />
        <Button
          grow
          testID="list-order"
          icon={ArrowDownUp}
          label={t(byShelf ? "list.shelfOrder" : "list.scanOrder")}
          onPress={() => setPreferences({ entryOrder: byShelf ? "scan" : "shelf" })}
        />
      </View>
    </>
  );
}
