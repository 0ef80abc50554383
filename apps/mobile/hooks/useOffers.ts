import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";
import { useCurrentUser } from "./useCurrentUser";
import { useLanguage } from "./useLanguage";
import { useNow } from "./useToday";

/** Keys a query by the user's consent and shared answers, so that changing either refetches it. */
function useSharedProfileOptions(operationName: "listOffers" | "getDataSharing") {
  const { data: user, isLoading } = useCurrentUser();
  const inputs = [user?.bankSharingConsent, user?.ageBand, user?.incomeBand, user?.region];
  return { queryKey: createLedgerKey(operationName, ...inputs), enabled: !isLoading };
}

/** The user's offers in the app's language. One that expired while cached is left out. */
export function useOffers() {
  const api = useApi();
  const language = useLanguage();
  const now = useNow();
  return useQuery({
    ...useSharedProfileOptions("listOffers"),
    queryFn: () => api.listOffers(),
    select: ({ items }) =>
      items
        .filter(({ endsAt }) => now < new Date(endsAt))
        .map((offer) => (language === "en" ? { ...offer, ...offer.english } : offer)),
  });
}

export function useDataSharing() {
  const api = useApi();
  return useQuery({
    ...useSharedProfileOptions("getDataSharing"),
    queryFn: () => api.getDataSharing(),
  });
}
