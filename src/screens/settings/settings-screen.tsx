import Constants from "expo-constants";
import Barcode from "lucide-react-native/icons/barcode";
import Info from "lucide-react-native/icons/info";
import LogOut from "lucide-react-native/icons/log-out";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import Volume from "lucide-react-native/icons/volume-2";
import { useState, type ReactNode } from "react";
import { leave } from "@/carrel/session";
import { useSignedIn } from "@/carrel/use-carrel";
import { LanguageRow, LanguageSheet } from "@/components/language-choice";
import { RowIcon } from "@/components/row-icon";
import { Card, Row, SwitchRow } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { DemoSettings } from "@/screens/settings/demo-settings";
import { SignOutSheet } from "@/screens/settings/sign-out-sheet";
import { UnsentWork } from "@/screens/settings/unsent-work";

const EXTRA_SYMBOLOGIES = [
  { symbology: "ean", name: "EAN/UPC" },
  { symbology: "itf", name: "ITF" },
  { symbology: "code93", name: "Code 93" },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useWords();
  const { server, profile, carrel } = useSignedIn();
  const { scanSound, extraSymbologies, unsaved } = usePreferences();
  const [open, setOpen] = useState<"language" | "switchUser" | "signOut" | null>(null);
  const switching = useTask(() => leave());

  function close(): void {
    setOpen(null);
  }

  function switchUser(): void {
    if (carrel.queue.size() > 0) setOpen("switchUser");
    else switching.run();
  }

  const sheets = {
    language: <LanguageSheet onClose={close} />,
    switchUser: (
      <ConfirmSheet
        look="accent"
        title={t("settings.switchUnsentTitle")}
        body={t("settings.switchUnsentBody")}
        confirmLabel={t("settings.switchUser")}
        onConfirm={() => leave()}
        onClose={close}
      >
        <UnsentWork />
      </ConfirmSheet>
    ),
    signOut: <SignOutSheet onSwitchUser={switchUser} onClose={close} />,
  };
  const notices = unsaved && (
    <Notice
      tone="bad"
      text={t("problem.saveFailed")}
      action={{ label: t("common.retry"), onPress: () => setPreferences({}) }}
    />
  );

  return (
    <Screen scroll title={t("home.settings")} notices={notices} sheet={open && sheets[open]}>
      <Card label={t("connect.signIn")}>
        {server && (
          <Row
            leading={<RowIcon icon={User} />}
            label={server.staffLogin}
            detail={t("connect.username")}
          />
        )}
        <Row
          guard
          testID="switch-user"
          leading={<RowIcon icon={Users} />}
          label={t("settings.switchUser")}
          detail={t("settings.switchUserHelp")}
          mark="opens"
          disabled={switching.running}
          onPress={switchUser}
        />
      </Card>
      <Card label={t("settings.general")}>
        <LanguageRow onPress={() => setOpen("language")} />
        <SwitchRow
          leading={<RowIcon icon={Volume} />}
          label={t("settings.scanSound")}
          value={scanSound}
          onChange={(on) => setPreferences({ scanSound: on })}
        />
      </Card>
      <Card label={t("settings.barcodeTypes")} help={t("settings.barcodeTypesHelp")}>
        {EXTRA_SYMBOLOGIES.map(({ symbology, name }) => (
          <SwitchRow
            key={symbology}
            leading={<RowIcon icon={Barcode} />}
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
        <Row
          leading={<RowIcon icon={Server} />}
          label={t("connect.address")}
          detail={server?.baseUrl ?? t("common.demoBanner")}
        />
        <Row
          leading={<RowIcon icon={Info} />}
          label={t("settings.serverVersion")}
          detail={profile.version || t("settings.versionUnknown")}
        />
        <Row
          leading={<RowIcon icon={Smartphone} />}
          label={t("settings.appVersion")}
          detail={Constants.expoConfig?.version}
        />
      </Card>
      {!server && <DemoSettings />}
      <Card>
        <Row
          testID="sign-out"
          leading={<RowIcon icon={LogOut} />}
          label={t("settings.signOut")}
          detail={t("settings.signOutHelp")}
          onPress={() => setOpen("signOut")}
        />
      </Card>
    </Screen>
  );
}
