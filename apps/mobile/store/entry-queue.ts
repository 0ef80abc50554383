import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { signedOut } from "./session";

/**
 * The stored form. It checks types only, so that an entry that breaks a later release's limits is
 * still loaded and shown for correction.
 */
export const queuedEntrySchema = z.object({
  userId: z.string(),
  entry: z.object({
    id: z.string(),
    date: z.string(),
    amount: z.number(),
    categoryId: z.string(),
    description: z.string(),
    receipt: z
      .object({
        lines: z.array(z.object({ name: z.string(), amount: z.number() })),
        ocrConfidence: z.number(),
      })
      .optional(),
  }),
  /** `sending` lasts until the server answers. It may have the entry, so edits are not allowed. */
  status: z.enum(["waiting", "sending", "rejected"]),
  /** The server's error code, when `status` is `rejected`. */
  errorCode: z.string().optional(),
});
export type QueuedEntry = z.infer<typeof queuedEntrySchema>;
export type Entry = QueuedEntry["entry"];
export type NewEntry = Pick<QueuedEntry, "userId" | "entry">;

interface EntryQueueState {
  /** Oldest first. It can hold the entries of a user whose session has expired. */
  items: QueuedEntry[];
  /** The entry that is open for editing, which is not sent meanwhile. */
  editedEntryId: string | null;
}

const initialState: EntryQueueState = { items: [], editedEntryId: null };

function updateItem(state: EntryQueueState, id: string, changes: Partial<QueuedEntry>) {
  state.items = state.items.map((item) => (item.entry.id === id ? { ...item, ...changes } : item));
}

function removeItem(state: EntryQueueState, id: string) {
  state.items = state.items.filter((item) => item.entry.id !== id);
}

export const entryQueueSlice = createSlice({
  name: "entryQueue",
  initialState,
  reducers: {
    entriesRestored(state, { payload: items }: PayloadAction<QueuedEntry[]>) {
      state.items = items;
    },
    /** Replaces a queued entry that has the same id. */
    entryQueued(state, { payload }: PayloadAction<NewEntry>) {
      removeItem(state, payload.entry.id);
      state.items.push({ ...payload, status: "waiting" });
    },
    entrySendStarted(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, { status: "sending" });
    },
    entryRejected(state, { payload }: PayloadAction<{ id: string; errorCode: string }>) {
      updateItem(state, payload.id, { status: "rejected", errorCode: payload.errorCode });
    },
    entryRemoved(state, { payload: id }: PayloadAction<string>) {
      removeItem(state, id);
    },
    editedEntryChanged(state, { payload: id }: PayloadAction<string | null>) {
      state.editedEntryId = id;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      state.items = state.items.filter((item) => item.userId !== payload.userId);
    }),
});

export const {
  entriesRestored,
  entryQueued,
  entrySendStarted,
  entryRejected,
  entryRemoved,
  editedEntryChanged,
} = entryQueueSlice.actions;
