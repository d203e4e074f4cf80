import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Input, VERBATIM } from "@/components/ui/field";
import { useWords } from "@/i18n/use-words";
import { KeyedText } from "@/scanning/keyed-text";
import { CLEARING_CAN_FAIL, keepKeys, softKeyboardProps } from "@/scanning/keys";
import { layout } from "@/styles/layout";

const CLEAR_AGAIN_MS = 50;
const CLEARED_AFTER_MS = 250;

interface Props {
  testID: string;
  /** While true, the field holds the focus, so that a hardware scanner needs no tap. */
  listening: boolean;
  /** Under a sheet it goes on listening, without the soft keyboard. */
  covered: boolean;
  onText: (text: string) => void;
}

/** It is uncontrolled: a scanner types faster than React could hand the text back. */
export function BarcodeField({ testID, listening, covered, onText }: Props): ReactNode {
  const { t } = useWords();
  const input = useRef<TextInput>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [keyed] = useState(() => new KeyedText(CLEARING_CAN_FAIL));
  const [wantsKeyboard, setTyping] = useState(false);
  const typing = wantsKeyboard && !covered;

  /** A phone drops a clear that comes in the same batch as the last key. */
  function clearAgain(): void {
    if (keyed.hasText) return;
    input.current?.clear();
    // iOS does not report a clear that worked. With no key since, it did.
    timer.current = setTimeout(() => keyed.cursorMoved(0), CLEARED_AFTER_MS);
  }

  function submit(fieldText?: string): void {
    const text = keyed.take(fieldText, performance.now());
    input.current?.clear();
    clearTimeout(timer.current);
    if (CLEARING_CAN_FAIL) timer.current = setTimeout(clearAgain, CLEAR_AGAIN_MS);
    if (text !== null) onText(text);
  }

  function changed(text: string): void {
    keyed.changed(text, performance.now());
  }

  const listen = useEffectEvent((field: TextInput) =>
    keepKeys(field, { changed, hasText: () => keyed.hasText, end: () => submit() }),
  );
  useEffect(() => {
    const field = input.current;
    if (!listening || !field) return undefined;
    // A phone decides about the soft keyboard only when a field takes the focus.
    const release = listen(field);
    return () => {
      release();
      field.blur();
    };
  }, [listening, typing]);
  useEffect(() => {
    if (listening && !covered) input.current?.focus();
    // oxlint-disable-next-line react/exhaustive-deps -- Only a sheet's closing calls for it.
  }, [covered]);

  return (
    <View style={layout.row}>
      <Input
        {...VERBATIM}
        {...softKeyboardProps(typing)}
        ref={input}
        autoFocus={listening}
        testID={testID}
        mono
        label={t("scanner.field")}
        placeholder={t("scanner.field")}
        autoComplete="off"
        enterKeyHint="enter"
        submitBehavior="submit"
        blurOnSubmit={false}
        style={layout.fill}
        onTouchEnd={() => setTyping(true)}
        onChangeText={changed}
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
