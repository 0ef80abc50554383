import { devPartnerKey } from "@tsuzuri/dev-backend/dev-keys";
import type { OfferInput } from "@tsuzuri/shared";
import type { TestBackend } from "./backend";
import { createApiClient } from "./users";

export function createPartnerClient(backend: TestBackend) {
  return createApiClient(backend, devPartnerKey);
}

/** By default the offer is untargeted and runs through January 2027. */
export function publishOffer(backend: TestBackend, id: string, fields: Partial<OfferInput> = {}) {
  return createPartnerClient(backend).publishOffer({
    params: { id },
    body: {
      title: `Title of ${id}`,
      body: `Body of ${id}`,
      imageUrl: `${backend.endpoints.offerImageOrigin}/savings.svg`,
      startsAt: "2027-01-01T00:00:00+09:00",
      endsAt: "2027-02-01T00:00:00+09:00",
      ...fields,
    },
  });
}

/** Offers belong to no user, so they would otherwise be visible to the next test. */
export async function deleteAllOffers(backend: TestBackend): Promise<void> {
  const partnerApi = createPartnerClient(backend);
  const { items } = await partnerApi.listPublishedOffers();
  for (const { id } of items) await partnerApi.deleteOffer({ params: { id } });
}
