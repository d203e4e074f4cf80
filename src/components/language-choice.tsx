import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { RowIcon } from "@/components/row-icon";
import { ChoiceCard, Row } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { LANGUAGE_NAMES, languageSchema } from "@/preferences/languages";
import { useWords } from "@/i18n/use-words";
import { setPreferences } from "@/preferences/preferences";

const OPTIONS = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t, language } = useWords();
  return (
    <Row
      testID="language"
      leading={<RowIcon icon={Languages} />}
      label={t("settings.language")}
      detail={LANGUAGE_NAMES[language]}
      mark="opens"
      onPress={onPress}
    />
  );
}

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, language } = useWords();
  return (
    <Sheet title={t("settings.language")} onClose={onClose}>
      <ChoiceCard
        options={OPTIONS}
        value={language}
        onChange={(chosen) => {
          setPreferences({ language: chosen });
          onClose();
        }}
      />
    </Sheet>
  );
}
