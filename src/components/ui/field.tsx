import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Text } from "@/components/ui/text";
import { font, fontSize, radius, space, themed, TOUCH, useColors } from "@/styles/theme";

interface InputProps extends TextInputProps {
  label: string;
  mono?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare box, named for screen readers. */
export function Input({ label, mono, invalid, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.text}
      {...props}
      style={[styles.input, mono && styles.mono, invalid && styles.invalid, style]}
    />
  );
}

/** For what must arrive exactly as typed. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

interface FieldProps extends InputProps {
  help?: string;
  error?: string | null;
}

export function Field({ help, error, ...props }: FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text size="small" face="medium" muted>
        {props.label}
      </Text>
      <Input {...props} invalid={Boolean(error)} />
      {error ? (
        <Text role="alert" tone="bad">
          {error}
        </Text>
      ) : null}
      {help && (
        <Text size="small" muted>
          {help}
        </Text>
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
  invalid: { borderColor: colors.ink.bad },
}));
