import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  current: Session | null;
  /** True after the server ended the session, until the next sign-in. */
  hasExpired: boolean;
}

const initialState: SessionState = { current: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => ({
      current: action.payload,
      hasExpired: false,
    }),
    sessionExpired: () => ({ current: null, hasExpired: true }),
    signedOut: (_state, _action: PayloadAction<{ userId: string }>) => initialState,
  },
});

export const { sessionStarted, sessionExpired, signedOut } = sessionSlice.actions;
