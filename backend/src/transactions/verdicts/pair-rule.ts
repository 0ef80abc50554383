import type { Verdict } from "@tsuzuri/shared";
import type { Candidate } from "./candidates";

export type PairCondition = (row: Candidate, counterpart: Candidate) => boolean;

/** One way in which the same yen appear in two accounts. */
export interface PairRule {
  /** A duplicate leaves out only `row`. Any other verdict leaves out both legs. */
  verdict: Verdict;
  /** Selects the outflows of a transfer, or the rows that repeat a purchase. */
  selectRow: (row: Candidate) => boolean;
  selectCounterpart: (row: Candidate) => boolean;
  /** How far the counterpart's date may be from the row's. */
  window: { daysBefore: number; daysAfter: number };
  /** Any one suffices. The strongest comes first. */
  conditions: PairCondition[];
}
