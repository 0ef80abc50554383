import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from ".";

export const selectIsSignedIn = (state: RootState) => state.session.current !== null;

export const selectUserId = (state: RootState) => state.session.current?.userId;

/** The queued entries of the signed-in user, oldest first. */
export const selectUnsentEntries = createSelector(
  [selectUserId, (state: RootState) => state.entryQueue.items],
  (userId, items) => items.filter((item) => item.userId === userId),
);
