import { useEffect, useRef, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { HelperText, TextInput as PaperInput } from "react-native-paper";
import { Text } from "@/components/ui/text";
import { font, fontSize, radius, space, themed, TOUCH, useColors } from "@/styles/theme";

interface InputProps extends TextInputProps {
  label: string;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare box, named for screen readers. Paper's would draw itself again at each of a scanner's keys. */
export function Input({ label, mono, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.text}
      {...props}
      style={[styles.input, mono && styles.mono, style]}
    />
  );
}

/** For what must arrive exactly as typed. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

interface BoxProps extends Omit<InputProps, "cursorColor" | "selectionColor"> {
  error?: string | null;
}

/** Paper's text field, named for screen readers. */
export function Box({ label, error, mono, style, ...props }: BoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <PaperInput
      mode="outlined"
      aria-label={label}
      aria-invalid={Boolean(error)}
      error={Boolean(error)}
      maxFontSizeMultiplier={2}
      activeOutlineColor={colors.muted}
      selectionColor={colors.accent}
      {...props}
      style={styles.box}
      contentStyle={[styles.text, mono && styles.mono, style]}
    />
  );
}

interface FieldProps extends Omit<BoxProps, "ref"> {
  help?: string;
  /** What the form was refused for here. Each new one takes the cursor, and so brings the field into view. */
  refusal?: object | null;
}

/** The label stands above the box, since Paper's floating one is cut to a line. */
export function Field({ help, refusal, ...props }: FieldProps): ReactNode {
  const { label, error } = props;
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (refusal) input.current?.focus();
  }, [refusal]);
  const helper = { padding: "none", maxFontSizeMultiplier: 2 } as const;
  return (
    <View style={styles.field}>
      <Text size="small" face="medium" muted>
        {label}
      </Text>
      <Box {...props} ref={input} />
      {error ? (
        <HelperText {...helper} type="error" role="alert" style={styles.error}>
          {error}
        </HelperText>
      ) : null}
      {help && (
        <HelperText {...helper} type="info" style={styles.help}>
          {help}
        </HelperText>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.accent,
    fontFamily: font.regular,
    fontSize: fontSize.large,
  },
  mono: { fontFamily: font.mono },
  box: { height: TOUCH, backgroundColor: colors.card },
  // Paper fixes the height, which large text outgrows.
  text: {
    height: "auto",
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  help: { fontSize: fontSize.small, paddingVertical: 0 },
  error: { fontSize: fontSize.body, paddingVertical: 0 },
}));
