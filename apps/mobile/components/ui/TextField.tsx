import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { InputBox, type InputBoxProps } from "./InputBox";

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, "isInvalid"> {
  /** Masks the text, adds a button that reveals it, and turns off keyboard corrections. */
  isSecret?: boolean;
}

/** Without masking, the keyboard would switch to kana conversion and learn the text. */
const REVEALED_SECRET_KEYBOARD = Platform.OS === "android" ? "visible-password" : "ascii-capable";

function SecretInputBox(props: InputBoxProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <InputBox
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? REVEALED_SECRET_KEYBOARD : "default"}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isSecret = false,
  ...props
}: TextFieldProps) {
  const Input = isSecret ? SecretInputBox : InputBox;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        {...props}
      />
    </Field>
  );
}
