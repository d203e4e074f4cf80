import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Input, VERBATIM } from "@/components/ui/field";
import { useWords } from "@/i18n/use-words";
import { KeyedText } from "@/scanning/keyed-text";
import { CLEARING_CAN_FAIL, keepKeys, softKeyboardProps } from "@/scanning/keys";
import { layout } from "@/styles/layout";

const CLEAR_AGAIN_MS = 50;

interface Props {
  /** While true, the field holds the focus, so that a hardware scanner needs no tap. */
  listening: boolean;
  onText: (text: string) => void;
}

/** It is uncontrolled: a scanner types faster than React could hand the text back. */
export function BarcodeField({ listening, onText }: Props): ReactNode {
  const { t } = useWords();
  const input = useRef<TextInput>(null);
  const [keyed] = useState(() => new KeyedText(CLEARING_CAN_FAIL));
  const [typing, setTyping] = useState(false);

  useEffect(() => {
    const field = input.current;
    if (!listening || !field) return undefined;
    // A phone decides about the soft keyboard only when a field takes the focus.
    const release = keepKeys(field);
    return () => {
      release();
      field.blur();
    };
  }, [listening, typing]);

  function submit(fieldText?: string): void {
    const text = keyed.take(fieldText, performance.now());
    input.current?.clear();
    // A phone drops a clear that comes in the same batch as the last key.
    if (CLEARING_CAN_FAIL)
      setTimeout(() => keyed.hasText || input.current?.clear(), CLEAR_AGAIN_MS);
    if (text !== null) onText(text);
  }

  return (
    <View style={layout.row}>
      <Input
        {...VERBATIM}
        {...softKeyboardProps(typing)}
        ref={input}
        autoFocus={listening}
        testID="barcode-field"
        mono
        label={t("scanner.field")}
        placeholder={t("scanner.field")}
        autoComplete="off"
        enterKeyHint="enter"
        submitBehavior="submit"
        blurOnSubmit={false}
        style={layout.fill}
        onTouchEnd={() => setTyping(true)}
        onChangeText={(text) => keyed.changed(text)}
        onSelectionChange={({ nativeEvent }) => keyed.cursorMoved(nativeEvent.selection.end)}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        onKeyPress={(event) => {
          if (event.nativeEvent.key !== "Tab" || !keyed.hasText) return;
          event.preventDefault();
          submit();
        }}
      />
      <IconButton
        icon={Keyboard}
        label={t("scanner.showKeyboard")}
        on={typing}
        onPress={() => setTyping(!typing)}
      />
      <IconButton icon={CornerDownLeft} label={t("scanner.submit")} onPress={() => submit()} />
    </View>
  );
}
