import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";

interface SearchFieldProps extends TextInputProps {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" size={18} />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            label={t("common.clearSearch")}
            color="textMuted"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
