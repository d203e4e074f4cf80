import Languages from "lucide-react-native/icons/languages";
import Server from "lucide-react-native/icons/server";
import { useState, type ReactNode } from "react";
import { Image, View, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { LanguageRow, LanguageSheet } from "@/components/language-choice";
import { RowIcon } from "@/components/row-icon";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import {
  checkConnectForm,
  isAboutSetUp,
  keepsCredentials,
  type ConnectForm,
} from "@/connection/connect-form";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { radius, space, themed } from "@/styles/theme";
import { enterDemo, signIn, useSession, type SignedOut } from "@/carrel/session";
import mark from "../../assets/images/icon.png";

const MARK_SIZE = 56;
const FIELD_ORDER = ["address", "key", "secret", "username", "password"] as const;

export function ConnectScreen(): ReactNode {
  const session = useSession();
  return session.phase === "signedOut" && <Connect {...session} />;
}

function Connect({ server, hasCredentials, reason }: SignedOut): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const [form, setForm] = useState<ConnectForm>({
    address: server?.baseUrl ?? "",
    username: server?.staffLogin ?? "",
    password: "",
    key: "",
    secret: "",
  });
  const [submitted, setSubmitted] = useState<{ firstWrong?: keyof ConnectForm } | null>(null);
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const connecting = useTask(signIn);
  const demo = useTask(enterDemo);

  const savedFor = hasCredentials && server ? server.baseUrl : null;
  const checked = checkConnectForm(form, savedFor);
  const [settingUp, setSettingUp] = useState(savedFor === null || isAboutSetUp(reason));
  if (!settingUp && isAboutSetUp(connecting.problem)) setSettingUp(true);

  function submit(): void {
    setSubmitted({ firstWrong: FIELD_ORDER.find((name) => checked.problems[name]) });
    if (checked.signIn && !demo.running) connecting.run(checked.signIn);
  }

  function field(name: keyof ConnectForm, props: TextInputProps): ReactNode {
    const problem = submitted && checked.problems[name];
    return (
      <Field
        {...VERBATIM}
        testID={`connect-${name}`}
        label={t(`connect.${name}`)}
        value={form[name]}
        error={problem ? words.problem(problem) : null}
        refusal={submitted?.firstWrong === name ? submitted : null}
        onChangeText={(text) => setForm((old) => ({ ...old, [name]: text }))}
        enterKeyHint={checked.signIn ? "go" : "next"}
        submitBehavior="submit"
        onSubmitEditing={() => (checked.signIn ? submit() : KeyboardController.setFocusTo("next"))}
        {...props}
      />
    );
  }

  const keyHelp = t(
    keepsCredentials(form.address, savedFor) ? "connect.keySaved" : "connect.keyHelp",
  );
  // The row for it may be below the fold, and whoever needs it cannot read the way there.
  const language = {
    icon: Languages,
    label: t("settings.language"),
    onPress: () => setChoosingLanguage(true),
  };
  const sheet = choosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />;
  return (
    <Screen scroll title={t("connect.title")} onBack={null} actions={[language]} sheet={sheet}>
      <View style={styles.masthead}>
        <Image aria-hidden source={mark} style={styles.mark} />
        <View style={[layout.fill, layout.lines]}>
          <Text size="large" face="medium">
            {t("common.appName")}
          </Text>
          <Text muted>{t("connect.intro")}</Text>
        </View>
      </View>
      <Failure problem={submitted ? null : reason} />
      {settingUp ? (
        <Card label={t("settings.server")} help={keyHelp}>
          <View style={styles.fields}>
            {field("address", { inputMode: "url", placeholder: "catalog.example.org" })}
            {field("key", { autoComplete: "off" })}
            {field("secret", { secureTextEntry: true, autoComplete: "off" })}
          </View>
        </Card>
      ) : (
        <Card label={t("settings.server")}>
          <Row
            testID="connect-change-server"
            leading={<RowIcon icon={Server} />}
            label={new URL(form.address).host}
            detail={t("connect.changeServer")}
            mark="opens"
            onPress={() => setSettingUp(true)}
          />
        </Card>
      )}
      <Card label={t("connect.signIn")}>
        <View style={styles.fields}>
          {field("username", { autoComplete: "username" })}
          {field("password", { secureTextEntry: true, autoComplete: "current-password" })}
        </View>
      </Card>
      <View style={layout.stack}>
        <Failure
          problem={connecting.problem ?? demo.problem}
          onRetry={connecting.problem?.code === "unreachable" ? submit : undefined}
        />
        <Button
          testID="connect-submit"
          look="accent"
          label={t("connect.submit")}
          busy={connecting.running}
          onPress={submit}
        />
        <Button
          testID="connect-demo"
          label={t("connect.demo")}
          busy={demo.running}
          disabled={connecting.running}
          onPress={() => demo.run()}
        />
      </View>
      <Card>
        <LanguageRow onPress={() => setChoosingLanguage(true)} />
      </Card>
    </Screen>
  );
}

const useStyles = themed(() => ({
  masthead: { flexDirection: "row", alignItems: "center", gap: space.lg },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.surface },
  fields: { padding: space.md, gap: space.md },
}));
