import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { useTask } from "@/components/use-task";
import { pickFile } from "@/files/pick-file";
import { useWords } from "@/i18n/use-words";
import { expectedInSpan, expectedOnShelfList, type Expected } from "@/inventory/expected";
import { readShelfList, type ShelfColumn } from "@/inventory/shelf-list";
import type { Place, Watch } from "@/library/library-api";
import { ColumnSheet, LocationSheet } from "@/screens/inventory/start-sheets";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

interface Plan {
  name: string;
  read: (watch: Watch) => Promise<Expected[]>;
}

export function NewInventoryScreen(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { library, inventories } = useCarrel();
  const [place, setPlace] = useState<Place>({ code: "", name: "" });
  const [rangeStart, setRangeStart] = useState("");
  const [rangeEnd, setRangeEnd] = useState("");
  const [choosingPlace, setChoosingPlace] = useState(false);

  const starting = useTask(
    async ({ name, read }: Plan, watch) => inventories.start(name, await read(watch)),
    (id) => {
      router.replace(`/inventory/${id}`);
      router.push(`/lists/${id}/scan`);
    },
  );
  const picking = useTask(
    async () => {
      const file = await pickFile();
      return file && { name: file.name, ...(await readShelfList(file)) };
    },
    (file) => {
      if (file?.columns.length === 1 && file.columns[0])
        startFromColumn(file.name, file.columns[0]);
    },
  );

  function startFromColumn(name: string, column: ShelfColumn): void {
    picking.cancel();
    starting.run({ name, read: (watch) => expectedOnShelfList(library, column.barcodes(), watch) });
  }

  function startFromRange(): void {
    const span = {
      locationCode: place.code.trim(),
      rangeStart: rangeStart.trim(),
      rangeEnd: rangeEnd.trim(),
    };
    const range = span.rangeStart || span.rangeEnd ? ` ${span.rangeStart}–${span.rangeEnd}` : "";
    picking.cancel();
    starting.run({
      name: (place.name || span.locationCode) + range,
      read: (watch) => expectedInSpan(library, span, watch),
    });
  }

  const file = picking.result;
  const sheet = choosingPlace ? (
    <LocationSheet onChoose={setPlace} onClose={() => setChoosingPlace(false)} />
  ) : (
    file &&
    file.columns.length > 1 && (
      <ColumnSheet
        columns={file.columns}
        onChoose={(column) => startFromColumn(file.name, column)}
        onClose={picking.cancel}
      />
    )
  );
  const busy = starting.running || picking.running;

  return (
    <Screen scroll title={t("inventory.new")} sheet={sheet}>
      <View style={layout.stack}>
        <Card>
          <Row
            testID="inventory-location"
            label={t("inventory.location")}
            detail={place.name || t("inventory.chooseLocation")}
            mark="opens"
            onPress={() => setChoosingPlace(true)}
          />
        </Card>
        <Field
          {...VERBATIM}
          mono
          testID="inventory-code"
          label={t("inventory.locationCode")}
          value={place.code}
          onChangeText={(code) => setPlace({ code, name: "" })}
        />
        <Field
          {...VERBATIM}
          mono
          testID="range-start"
          label={t("inventory.rangeStart")}
          value={rangeStart}
          onChangeText={setRangeStart}
        />
        <Field
          {...VERBATIM}
          mono
          testID="range-end"
          label={t("inventory.rangeEnd")}
          help={t("inventory.rangeHelp")}
          value={rangeEnd}
          onChangeText={setRangeEnd}
        />
        <Failure problem={picking.problem ?? starting.problem} />
        {starting.running && (
          <ProgressLine progress={starting.progress} onCancel={starting.cancel} />
        )}
        <Button
          testID="inventory-start"
          look="accent"
          label={t("inventory.start")}
          disabled={busy || place.code.trim() === ""}
          onPress={startFromRange}
        />
        <Button
          testID="shelf-list"
          icon={FileText}
          label={t("inventory.importShelfList")}
          disabled={starting.running}
          busy={picking.running}
          onPress={() => picking.run()}
        />
      </View>
    </Screen>
  );
}
