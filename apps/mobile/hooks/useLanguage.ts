import { languageSchema, type Language } from "@tsuzuri/shared";
import { useLocales } from "expo-localization";
import { useAppSelector } from "@/store";

/** The language chosen in Settings, or else the first supported language of the device. */
export function useLanguage(): Language {
  const chosenLanguage = useAppSelector((state) => state.preferences.language);
  const deviceLanguage = useLocales()
    .map((locale) => languageSchema.options.find((language) => language === locale.languageCode))
    .find((language) => language !== undefined);
  return chosenLanguage ?? deviceLanguage ?? "en";
}
