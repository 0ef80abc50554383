/** Maps a peer group to the survey's tables. docs/budgets.md explains the choices. */
import type { AgeBand, IncomeBand, PeerGroup, Region } from "@tsuzuri/shared";
import type { SurveySegment } from "./survey";

type Population = "single" | "two_or_more";

/** Scales the base figure by `(segment / reference) ** exponent`. */
export interface Adjustment {
  segment: SurveySegment;
  reference: SurveySegment;
  exponent: number;
}

export interface SurveyMatch {
  base: SurveySegment;
  adjustments: Adjustment[];
}

/** Age and income correlate with household size, so their full ratios would count it twice. */
const DAMPING_EXPONENT = 0.5;
const OPEN_ENDED_HOUSEHOLD_SIZE = 6;

const AGE_BANDS: Record<AgeBand, Record<Population, string[]>> = {
  "20s": { single: ["<=34"], two_or_more: ["<=34"] },
  "30s": { single: ["<=34", "35-59"], two_or_more: ["<=34", "35-39"] },
  "40s": { single: ["35-59"], two_or_more: ["40-44", "45-49"] },
  "50s": { single: ["35-59"], two_or_more: ["50-54", "55-59"] },
  "60s": { single: ["60+"], two_or_more: ["60-64", "65-69"] },
  "70s": { single: ["60+"], two_or_more: ["70-74", "75-79", "80-84", "85+"] },
};

/** Each decile belongs to the band that contains 12 times its monthly gross income (実収入). */
const INCOME_DECILES: Record<IncomeBand, string[]> = {
  under_3m: ["D01"],
  "3m_5m": ["D02", "D03"],
  "5m_7m": ["D04", "D05", "D06", "D07"],
  "7m_10m": ["D08", "D09"],
  over_10m: ["D10"],
};

/** Deciles whose mean total spending is within 3% of the population's. */
const REFERENCE_DECILES: Record<Population, string[]> = {
  single: ["D01", "D02", "D03"],
  two_or_more: ["D06", "D07", "D08", "D09"],
};

const REGION_BANDS: Record<Region, string> = {
  hokkaido: "北海道",
  tohoku: "東北",
  kanto: "関東",
  hokuriku: "北陸",
  tokai: "東海",
  kinki: "近畿",
  chugoku: "中国",
  shikoku: "四国",
  kyushu: "九州",
  okinawa: "沖縄",
};

function getNationalSegment(population: Population): SurveySegment {
  return { population, dimension: "national", bands: ["all"] };
}

/** The only segment that has every sub-item. */
export const ITEMIZED_SEGMENT = getNationalSegment("two_or_more");

function getAgeAdjustment(population: Population, ageBand: AgeBand): Adjustment {
  return {
    segment: { population, dimension: "age_of_head", bands: AGE_BANDS[ageBand][population] },
    reference: getNationalSegment(population),
    exponent: DAMPING_EXPONENT,
  };
}

function getIncomeAdjustment(population: Population, incomeBand: IncomeBand): Adjustment {
  const table = { population: "all_workers", dimension: "income_decile" } as const;
  return {
    segment: { ...table, bands: INCOME_DECILES[incomeBand] },
    reference: { ...table, bands: REFERENCE_DECILES[population] },
    exponent: DAMPING_EXPONENT,
  };
}

function getRegionAdjustment(population: Population, region: Region): Adjustment {
  return {
    segment: { population, dimension: "region", bands: [REGION_BANDS[region]] },
    reference: getNationalSegment(population),
    exponent: 1,
  };
}

/** The region table omits single households, and the income table omits retired ones. */
export function isCoveredBySurvey({
  householdSize,
  ageBand,
  incomeBand,
  region,
}: PeerGroup): boolean {
  const isRegionCovered = region === null || householdSize > 1;
  const isIncomeCovered = incomeBand === null || ageBand !== "70s";
  return isRegionCovered && isIncomeCovered;
}

/** Requires a peer group for which `isCoveredBySurvey` is true. */
export function matchSurvey({
  householdSize,
  ageBand,
  incomeBand,
  region,
}: PeerGroup): SurveyMatch {
  const population = householdSize === 1 ? "single" : "two_or_more";
  const sizeBand =
    householdSize < OPEN_ENDED_HOUSEHOLD_SIZE
      ? `${householdSize}`
      : `${OPEN_ENDED_HOUSEHOLD_SIZE}+`;
  const adjustments = [getAgeAdjustment(population, ageBand)];
  if (incomeBand) adjustments.push(getIncomeAdjustment(population, incomeBand));
  if (region) adjustments.push(getRegionAdjustment(population, region));
  return { base: { population, dimension: "household_size", bands: [sizeBand] }, adjustments };
}
