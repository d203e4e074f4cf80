import { useState, type ReactNode } from "react";
import { View, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { LanguageRow, LanguageSheet } from "@/components/language-choice";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { checkConnectForm, keepsCredentials, type ConnectForm } from "@/connection/connect-form";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { enterDemo, signIn, useSession, type SignedOut } from "@/carrel/session";

export function ConnectScreen(): ReactNode {
  const session = useSession();
  return session.phase === "signedOut" && <Connect {...session} />;
}

function Connect({ server, hasCredentials, reason }: SignedOut): ReactNode {
  const words = useWords();
  const { t } = words;
  const [form, setForm] = useState<ConnectForm>({
    address: server?.baseUrl ?? "",
    username: server?.staffLogin ?? "",
    password: "",
    key: "",
    secret: "",
  });
  const [submitted, setSubmitted] = useState(false);
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const connecting = useTask(signIn);
  const demo = useTask(enterDemo);

  const savedFor = hasCredentials && server ? server.baseUrl : null;
  const checked = checkConnectForm(form, savedFor);

  function submit(): void {
    setSubmitted(true);
    if (checked.signIn && !demo.running) connecting.run(checked.signIn);
  }

  function field(name: keyof ConnectForm, props: TextInputProps & { help?: string }): ReactNode {
    const problem = submitted && checked.problems[name];
    return (
      <Field
        {...VERBATIM}
        testID={`connect-${name}`}
        label={t(`connect.${name}`)}
        value={form[name]}
        error={problem ? words.problem(problem) : null}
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
  const sheet = choosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />;
  return (
    <Screen scroll title={t("connect.title")} onBack={null} sheet={sheet}>
      <View style={layout.stack}>
        <View style={layout.lines}>
          <Text size="large" face="medium">
            {t("common.appName")}
          </Text>
          <Text muted>{t("connect.intro")}</Text>
        </View>
        <Failure problem={submitted ? null : reason} />
        {field("address", { inputMode: "url", placeholder: "catalog.example.org" })}
        {field("username", { autoComplete: "username" })}
        {field("password", { secureTextEntry: true, autoComplete: "current-password" })}
        {field("key", { autoComplete: "off" })}
        {field("secret", { secureTextEntry: true, autoComplete: "off", help: keyHelp })}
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
