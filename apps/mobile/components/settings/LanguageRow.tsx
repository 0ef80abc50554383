import type { Language } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, SelectSheet, type SelectOption } from "@/components/ui";
import { useLanguage } from "@/hooks/useLanguage";
import { useAppDispatch, useAppSelector } from "@/store";
import { preferencesChanged } from "@/store/preferences";

/** Never translated, so that a user can find their language from the other one. */
const LANGUAGE_NAMES: Record<Language, string> = { ja: "日本語", en: "English" };

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const chosenLanguage = useAppSelector((state) => state.preferences.language);
  const [isOpen, setIsOpen] = useState(false);
  const options: SelectOption<Language | null>[] = [
    { value: null, label: t("settings.deviceLanguage") },
    { value: "ja", label: LANGUAGE_NAMES.ja },
    { value: "en", label: LANGUAGE_NAMES.en },
  ];

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t("settings.language")}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={t("settings.language")}
        options={options}
        value={chosenLanguage}
        onSelect={(language) => dispatch(preferencesChanged({ language }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
