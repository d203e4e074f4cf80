import Constants from "expo-constants";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { LanguageRow, LanguageSheet } from "@/components/language-choice";
import { Button } from "@/components/ui/button";
import { Card, Row, SwitchRow } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { DemoSettings } from "@/screens/settings/demo-settings";
import { SignOutSheet } from "@/screens/settings/sign-out-sheet";
import { layout } from "@/styles/layout";
import { leave } from "@/carrel/session";
import { useSignedIn } from "@/carrel/use-carrel";

const EXTRA_SYMBOLOGIES = [
  { symbology: "ean", name: "EAN/UPC" },
  { symbology: "itf", name: "ITF" },
  { symbology: "code93", name: "Code 93" },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useWords();
  const { server, profile } = useSignedIn();
  const { scanSound, extraSymbologies, unsaved } = usePreferences();
  const [open, setOpen] = useState<"language" | "signOut" | null>(null);
  const switching = useTask(() => leave());
  const OpenSheet = open === "language" ? LanguageSheet : SignOutSheet;

  return (
    <Screen
      scroll
      title={t("home.settings")}
      sheet={open && <OpenSheet onClose={() => setOpen(null)} />}
    >
      {unsaved && (
        <Notice
          tone="bad"
          text={t("problem.saveFailed")}
          action={{ label: t("common.retry"), onPress: () => setPreferences({}) }}
        />
      )}
      <Card label={t("settings.general")}>
        <LanguageRow onPress={() => setOpen("language")} />
        <SwitchRow
          label={t("settings.scanSound")}
          value={scanSound}
          onChange={(on) => setPreferences({ scanSound: on })}
        />
      </Card>
      <Card label={t("settings.barcodeTypes")} help={t("settings.barcodeTypesHelp")}>
        {EXTRA_SYMBOLOGIES.map(({ symbology, name }) => (
          <SwitchRow
            key={symbology}
            label={name}
            value={extraSymbologies.includes(symbology)}
            onChange={(on) => {
              const others = extraSymbologies.filter((other) => other !== symbology);
              setPreferences({ extraSymbologies: on ? [...others, symbology] : others });
            }}
          />
        ))}
      </Card>
      <Card label={t("settings.server")}>
        <Row label={t("connect.address")} detail={server?.baseUrl ?? t("common.demoBanner")} />
        {server && <Row label={t("connect.username")} detail={server.staffLogin} />}
        <Row label={t("settings.serverVersion")} detail={profile.version} />
        <Row label={t("settings.appVersion")} detail={Constants.expoConfig?.version} />
      </Card>
      {!server && <DemoSettings />}
      <View style={layout.stack}>
        <Button
          testID="switch-user"
          label={t("settings.switchUser")}
          busy={switching.running}
          onPress={() => switching.run()}
        />
        <Button
          testID="sign-out"
          label={t("settings.signOut")}
          onPress={() => setOpen("signOut")}
        />
      </View>
    </Screen>
  );
}
