import { routes } from "@tsuzuri/shared";
import { NotFoundError } from "../common/http-error";
import { implementRoute } from "../common/routing";
import type { InstitutionCatalog } from "./catalog";

const PAGE_SIZE = 50;

export function createInstitutionRoutes({ catalog }: { catalog: InstitutionCatalog }) {
  return [
    implementRoute(routes.listInstitutions, ({ query }) => {
      const matches = catalog.searchInstitutions(query);
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        status: 200,
        body: {
          items: matches.slice(startIndex, endIndex),
          nextCursor: endIndex < matches.length ? String(endIndex) : null,
          total: matches.length,
        },
      };
    }),

    implementRoute(routes.getInstitution, ({ params }) => {
      const institution = catalog.findInstitution(params.id);
      if (!institution) throw new NotFoundError("Institution");
      return { status: 200, body: institution };
    }),
  ];
}
