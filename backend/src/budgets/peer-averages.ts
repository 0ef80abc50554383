/** No available table crosses size, age, income and region, so the averages are estimated. */
import {
  regionSchema,
  sumAmounts,
  type BudgetSuggestion,
  type BuiltInCategoryId,
  type PeerGroup,
  type SuggestionQuery,
} from "@tsuzuri/shared";
import { getSurveyAverage, hasSurveyItem } from "./survey";
import {
  isCoveredBySurvey,
  ITEMIZED_SEGMENT,
  matchSurvey,
  type Adjustment,
  type SurveyMatch,
} from "./survey-matching";

const ROUNDING_STEP_YEN = 100;
const TOTAL_ITEM = "消費支出";
/** The income table has one figure for these two groups. */
const COMBINED_ITEMS: Record<string, string> = {
  住居: "住居+光熱・水道",
  "光熱・水道": "住居+光熱・水道",
};

/** One of the survey's ten spending groups, or only the listed sub-items of it. */
interface CategorySource {
  group: string;
  subItems?: string[];
}

/** In display order. */
const CATEGORY_SOURCES: Partial<Record<BuiltInCategoryId, CategorySource[]>> = {
  food: [{ group: "食料" }],
  housing: [{ group: "住居" }],
  daily_goods: [{ group: "家具・家事用品" }, { group: "その他の消費支出", subItems: ["たばこ"] }],
  hobby: [{ group: "教養娯楽" }],
  social: [{ group: "その他の消費支出", subItems: ["交際費"] }],
  transport: [{ group: "交通・通信", subItems: ["交通"] }],
  clothing_beauty: [
    { group: "被服及び履物" },
    { group: "その他の消費支出", subItems: ["理美容サービス", "理美容用品", "身の回り用品"] },
  ],
  health: [{ group: "保健医療" }],
  car: [{ group: "交通・通信", subItems: ["自動車等関係費"] }],
  education: [{ group: "教育" }],
  utilities: [{ group: "光熱・水道" }],
  communication: [{ group: "交通・通信", subItems: ["通信"] }],
};

/** A table that lacks `group` contributes the ratio of its combined item, or of its total. */
function computeFactor({ segment, reference, exponent }: Adjustment, group: string): number {
  const item =
    [group, COMBINED_ITEMS[group]].find((name) => name && hasSurveyItem(reference, name)) ??
    TOTAL_ITEM;
  return (getSurveyAverage(segment, item) / getSurveyAverage(reference, item)) ** exponent;
}

function computeGroupShare({ group, subItems = [group] }: CategorySource): number {
  const amounts = subItems.map((item) => getSurveyAverage(ITEMIZED_SEGMENT, item));
  return sumAmounts(amounts) / getSurveyAverage(ITEMIZED_SEGMENT, group);
}

function estimateAverage({ base, adjustments }: SurveyMatch, source: CategorySource): number {
  return adjustments.reduce(
    (amount, adjustment) => amount * computeFactor(adjustment, source.group),
    getSurveyAverage(base, source.group) * computeGroupShare(source),
  );
}

/** Without an exact match, drops the region and then the income band. */
function selectPeerGroup(query: SuggestionQuery): PeerGroup {
  const exactGroup = {
    ...query,
    incomeBand: query.incomeBand ?? null,
    region: regionSchema.safeParse(query.region).data ?? null,
  };
  const nationalGroup = { ...exactGroup, region: null };
  return (
    [exactGroup, nationalGroup].find(isCoveredBySurvey) ?? { ...nationalGroup, incomeBand: null }
  );
}

/** Omits a category whose average rounds to 0. */
export function suggestBudgets(query: SuggestionQuery): Omit<BudgetSuggestion, "nextCursor"> {
  const peerGroup = selectPeerGroup(query);
  const match = matchSurvey(peerGroup);
  const items = Object.entries(CATEGORY_SOURCES).map(([categoryId, sources]) => {
    const average = sumAmounts(sources.map((source) => estimateAverage(match, source)));
    return { categoryId, amount: Math.round(average / ROUNDING_STEP_YEN) * ROUNDING_STEP_YEN };
  });
  return { items: items.filter(({ amount }) => amount > 0), peerGroup };
}
