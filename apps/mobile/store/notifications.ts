import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { timestampSchema } from "@tsuzuri/shared";
import { z } from "zod";
import { sessionExpired, signedOut } from "./session";

/** Each field has a fallback, so that the state stored by any release can be read. */
export const notificationStateSchema = z.object({
  /** The push token that the server last accepted from this device. */
  registeredToken: z.string().nullable().catch(null),
  /** When a manual or receipt entry was last saved on this device, sent or not. */
  lastEntryAt: timestampSchema.nullable().catch(null),
});
type NotificationState = z.infer<typeof notificationStateSchema>;

const initialState = notificationStateSchema.parse({});

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    notificationStateRestored: (_state, action: PayloadAction<NotificationState>) => action.payload,
    deviceRegistered(state, action: PayloadAction<string>) {
      state.registeredToken = action.payload;
    },
    entryMade(state, action: PayloadAction<string>) {
      state.lastEntryAt = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      // Another user may sign in next, whose reminder this entry must not skip.
      .addCase(sessionExpired, (state) => ({ ...state, lastEntryAt: null })),
});

export const { notificationStateRestored, deviceRegistered, entryMade } =
  notificationsSlice.actions;
