import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { FileImportSheet, useFileImport } from "@/components/file-import";
import { pushOver } from "@/components/lists/push-over";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import {
  expectedInSpan,
  expectedOnShelfList,
  sharedLocation,
  spanName,
  type ShelfSpan,
} from "@/inventory/expected";
import { useAwake } from "@/scanning/use-awake";
import { LocationSheet } from "@/screens/inventory/location-sheet";
import { layout } from "@/styles/layout";
import { iconSize, useColors } from "@/styles/theme";

function openScanner(listId: string): void {
  pushOver(() => router.replace(`/inventory/${listId}`), `/lists/${listId}/scan`);
}

export function NewInventoryScreen(): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const colors = useColors();
  const { library, inventories } = useCarrel();
  const [span, setSpan] = useState<ShelfSpan>({ locationCode: "", rangeStart: "", rangeEnd: "" });
  const [placeName, setPlaceName] = useState("");
  const [choosingPlace, setChoosingPlace] = useState(false);

  const starting = useTask(async (asked: ShelfSpan, watch) => {
    const expected = await expectedInSpan(library, asked, language, watch);
    const place = placeName || sharedLocation(expected) || asked.locationCode;
    return inventories.start(spanName(place, asked), expected);
  }, openScanner);
  const file = useFileImport(
    async ({ name, rows }) => inventories.start(name, await expectedOnShelfList(rows, language)),
    openScanner,
  );
  useAwake(starting.running);

  /** A start that failed, or is still reading, was for what the form said before. */
  function change(part: Partial<ShelfSpan>, name = placeName): void {
    starting.cancel();
    setSpan({ ...span, ...part });
    setPlaceName(name);
  }

  const { problem } = starting;
  const rangeProblem = problem?.code === "rangeBackwards" ? problem : null;
  const sheet = choosingPlace ? (
    <LocationSheet
      onChoose={({ code, name }) => change({ locationCode: code }, name)}
      onClose={() => setChoosingPlace(false)}
    />
  ) : (
    file.isOpen && <FileImportSheet file={file} />
  );
  const footer = (
    <View style={[layout.fill, layout.stack]}>
      <Failure problem={rangeProblem ? null : problem} />
      {starting.running && <ProgressLine progress={starting.progress} onCancel={starting.cancel} />}
      <Button
        testID="inventory-start"
        look="accent"
        label={t("inventory.start")}
        disabled={starting.running || file.busy || span.locationCode.trim() === ""}
        onPress={() => starting.run(span)}
      />
    </View>
  );

  return (
    <Screen scroll title={t("inventory.new")} footer={footer} sheet={sheet}>
      <View style={layout.stack}>
        <Card>
          <Row
            testID="inventory-location"
            label={t("inventory.location")}
            detail={placeName || t("inventory.chooseLocation")}
            leading={<MapPin size={iconSize.normal} color={colors.muted} />}
            mark="opens"
            onPress={() => setChoosingPlace(true)}
          />
        </Card>
        <Field
          {...VERBATIM}
          mono
          testID="inventory-code"
          label={t("inventory.locationCode")}
          value={span.locationCode}
          onChangeText={(locationCode) => change({ locationCode }, "")}
        />
        <Field
          {...VERBATIM}
          mono
          testID="range-start"
          label={t("inventory.rangeStart")}
          value={span.rangeStart}
          onChangeText={(rangeStart) => change({ rangeStart })}
        />
        <Field
          {...VERBATIM}
          mono
          testID="range-end"
          label={t("inventory.rangeEnd")}
          help={t("inventory.rangeHelp")}
          error={rangeProblem && words.problem(rangeProblem)}
          refusal={rangeProblem}
          value={span.rangeEnd}
          onChangeText={(rangeEnd) => change({ rangeEnd })}
        />
      </View>
      <View style={layout.stack}>
        <Failure problem={file.problem} />
        <Card help={t("inventory.expectedHelp")}>
          <Row
            testID="shelf-list"
            label={t("inventory.importShelfList")}
            detail={file.busy ? t("common.loading") : undefined}
            leading={<FileSpreadsheet size={iconSize.normal} color={colors.muted} />}
            mark="opens"
            disabled={starting.running || file.busy}
            onPress={file.pick}
          />
        </Card>
      </View>
    </Screen>
  );
}
