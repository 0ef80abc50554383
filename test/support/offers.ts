import { createPartnerClient } from "@tsuzuri/dev-backend/demo/offers";
import type { OfferInput } from "@tsuzuri/shared";
import type { TestBackend } from "./backend";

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
