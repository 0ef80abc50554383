import type { Institution, InstitutionType, LoginIdField } from "@tsuzuri/shared";
import { SettingsError } from "../common/settings";
import { loadBankRecords } from "./banks";
import { POPULAR_IDS_BY_TYPE } from "./popular";
import { loadNonBankRecords, type InstitutionRecord } from "./records";
import { createSearchIndex } from "./search";

export type { InstitutionRecord };

interface CatalogOptions {
  partnerInstitutionId: string;
  extraInstitutions?: InstitutionRecord[];
  /** Returns `undefined` for an institution that has no site profile. */
  findLoginIdField: (institutionId: string) => LoginIdField | undefined;
}

export interface InstitutionCatalog {
  findInstitution(id: string): Institution | undefined;
  /** Best match first. Without `q`: the partner bank, the popular ones by type, then the rest. */
  searchInstitutions(filter: { q?: string; type?: InstitutionType }): Institution[];
}

/** Indexes `records` by id, with `pinnedIds` first in iteration order. */
function indexRecords(records: InstitutionRecord[], pinnedIds: string[]) {
  const getRank = ({ id }: InstitutionRecord) =>
    pinnedIds.includes(id) ? pinnedIds.indexOf(id) : pinnedIds.length;
  const recordsById = new Map<string, InstitutionRecord>();
  for (const record of records.toSorted((a, b) => getRank(a) - getRank(b))) {
    if (recordsById.has(record.id)) throw new Error(`Duplicate institution id ${record.id}.`);
    recordsById.set(record.id, record);
  }
  return recordsById;
}

function toInstitution(
  { id, name, type }: InstitutionRecord,
  options: CatalogOptions,
): Institution {
  const loginIdField = options.findLoginIdField(id) ?? null;
  return {
    id,
    name,
    type,
    loginFields: loginIdField ? ["loginId", "password"] : [],
    linkMethods: loginIdField ? ["login", "file"] : ["file"],
    loginIdField,
    isPartner: id === options.partnerInstitutionId,
  };
}

let builtInInstitutions: readonly InstitutionRecord[] | undefined;

/** Reads the data files on the first call only. */
export function loadBuiltInInstitutions(): readonly InstitutionRecord[] {
  builtInInstitutions ??= [...loadBankRecords(), ...loadNonBankRecords()];
  return builtInInstitutions;
}

export function createInstitutionCatalog(options: CatalogOptions): InstitutionCatalog {
  const { partnerInstitutionId, extraInstitutions = [] } = options;
  const recordsById = indexRecords(
    [...loadBuiltInInstitutions(), ...extraInstitutions],
    [partnerInstitutionId, ...Object.values(POPULAR_IDS_BY_TYPE).flat()],
  );
  const entries = [...recordsById.values()].map((record) => ({
    item: toInstitution(record, options),
    names: [record.name, ...record.aliases],
  }));
  const institutions = entries.map(({ item }) => item);
  const institutionsById = new Map(institutions.map((item) => [item.id, item]));
  const searchItems = createSearchIndex(entries);

  if (!institutionsById.has(partnerInstitutionId)) {
    throw new SettingsError("Setting PARTNER_INSTITUTION_ID is invalid: Not in the catalogue");
  }

  return {
    findInstitution: (id) => institutionsById.get(id),
    searchInstitutions({ q, type }) {
      const matches = q?.trim() ? searchItems(q.trim()) : institutions;
      return type ? matches.filter((institution) => institution.type === type) : matches;
    },
  };
}
