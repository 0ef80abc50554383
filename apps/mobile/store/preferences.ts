import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { languageSchema } from "@tsuzuri/shared";
import { z } from "zod";
import { signedOut } from "./session";

/** Each field has a fallback, so that preferences stored by any release can be read. */
export const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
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
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { preferencesChanged } = preferencesSlice.actions;
