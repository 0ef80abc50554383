import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /**
   * Replaces the schema's untranslated message. An error set with `{ type: "server" }` always shows
   * its own message.
   */
  invalidMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? "";

  function getErrorMessage() {
    if (error === undefined) return undefined;
    if (error.type === "server" || invalidMessage === undefined) return error.message;
    return text === "" ? t("common.required") : invalidMessage;
  }

  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getErrorMessage()}
      {...props}
    />
  );
}
