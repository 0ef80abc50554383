/** The Statistics Bureau of Japan's Family Income and Expenditure Survey (家計調査). */
import { sumAmounts } from "@tsuzuri/shared";
import { z } from "zod";
import { readDataTable } from "../common/data-table";

const surveyRowSchema = z.object({
  population: z.enum(["single", "two_or_more", "all_workers"]),
  dimension: z.enum(["national", "household_size", "age_of_head", "income_decile", "region"]),
  band: z.string(),
  item: z.string(),
  yenPerMonth: z.coerce.number().int().positive(),
});
type SurveyRow = z.infer<typeof surveyRowSchema>;

/** One or more bands of one of the survey's tables. */
export interface SurveySegment extends Pick<SurveyRow, "population" | "dimension"> {
  bands: string[];
}

const SURVEY_ROWS = readDataTable("household-spending.tsv", surveyRowSchema);

function selectRows({ population, dimension, bands }: SurveySegment, item: string): SurveyRow[] {
  return SURVEY_ROWS.filter(
    (row) =>
      row.item === item &&
      row.population === population &&
      row.dimension === dimension &&
      bands.includes(row.band),
  );
}

export function hasSurveyItem(segment: SurveySegment, item: string): boolean {
  return selectRows(segment, item).length > 0;
}

/** Returns the unweighted mean of `item` over the segment's bands, in yen per month. */
export function getSurveyAverage(segment: SurveySegment, item: string): number {
  const rows = selectRows(segment, item);
  if (rows.length !== segment.bands.length) {
    throw new Error(`Expected one row of item ${item} per band of ${JSON.stringify(segment)}.`);
  }
  return sumAmounts(rows.map((row) => row.yenPerMonth)) / rows.length;
}
