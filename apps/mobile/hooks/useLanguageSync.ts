import { useMutation } from "@tanstack/react-query";
import type { Language } from "@tsuzuri/shared";
import { useEffect } from "react";
import { useApi } from "@/context/runtime";
import { useCacheUser, useCurrentUser } from "./useCurrentUser";
import { useIsOnline } from "./useIsOnline";
import { useLanguage } from "./useLanguage";

/** Keeps the language of the server's mail and pushes the same as the app's. */
export function useLanguageSync(): void {
  const api = useApi();
  const cacheUser = useCacheUser();
  const isOnline = useIsOnline();
  const appLanguage = useLanguage();
  const serverLanguage = useCurrentUser().data?.language ?? appLanguage;
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (language: Language) => api.updateMe({ body: { language } }),
    onSuccess: cacheUser,
  });

  useEffect(() => {
    if (isOnline && serverLanguage !== appLanguage) saveLanguage(appLanguage);
  }, [isOnline, serverLanguage, appLanguage, saveLanguage]);
}
