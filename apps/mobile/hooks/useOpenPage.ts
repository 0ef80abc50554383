import type { PageName } from "@tsuzuri/shared";
import { useServices } from "@/context/runtime";
import { useErrorToast } from "./useErrorToast";
import { useLanguage } from "./useLanguage";

/** Returns a function that opens one of the server's public pages in the app's language. */
export function useOpenPage(): (page: PageName) => void {
  const { apiUrl, openBrowser } = useServices();
  const language = useLanguage();
  const showError = useErrorToast();
  return (page) =>
    void openBrowser(`${apiUrl}/pages/${page}?language=${language}`).catch(showError);
}
