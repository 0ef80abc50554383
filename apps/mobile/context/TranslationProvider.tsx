import { useEffect, useState, type PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { useLanguage } from "@/hooks/useLanguage";
import { createI18n } from "@/lib/i18n";

export function TranslationProvider({ children }: PropsWithChildren) {
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
