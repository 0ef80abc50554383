import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { languageSchema } from "@tsuzuri/shared";
import { z } from "zod";
import { entryQueued } from "./entry-queue";
import { signedOut } from "./session";

export const DEFAULT_CATEGORY_IDS = { outflow: "food", inflow: "other_income" };

/** Each field has a fallback, so that preferences stored by any release can be read. */
export const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  lastOutflowCategoryId: z.string().catch(DEFAULT_CATEGORY_IDS.outflow),
  lastInflowCategoryId: z.string().catch(DEFAULT_CATEGORY_IDS.inflow),
});
type Preferences = z.infer<typeof preferencesSchema>;

const initialState = preferencesSchema.parse({});

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(entryQueued, (state, { payload: { entry } }) => {
        if (entry.amount < 0) state.lastOutflowCategoryId = entry.categoryId;
        // A refund slip has an expense category, which must not be preselected for income.
        else if (!entry.receipt) state.lastInflowCategoryId = entry.categoryId;
      })
      .addCase(signedOut, () => initialState),
});

export const { preferencesChanged } = preferencesSlice.actions;
