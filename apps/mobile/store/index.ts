import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { entryQueueSlice } from "./entry-queue";
import { notificationsSlice } from "./notifications";
import { preferencesSlice } from "./preferences";
import { sessionSlice } from "./session";

export const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  entryQueueSlice,
  notificationsSlice,
);

export function createStore() {
  return configureStore({ reducer: rootReducer, devTools: false });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore["getState"]>;

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();
