import { combineSlices, createAction, type Reducer } from "@reduxjs/toolkit";
import { deviceSlice } from "./device/deviceSlice";
import { favoritesSlice } from "./favorites/favoritesSlice";
import { logSlice } from "./log/logSlice";
import { minimumsSlice } from "./minimums/minimumsSlice";
import { stationListsSlice } from "./nearby/stationListsSlice";
import { notificationsSlice } from "./notifications/notificationsSlice";
import { storageSlice } from "./persistence/storageSlice";
import { settingsSlice } from "./settings/settingsSlice";
import type { RootState } from "./types";
import { watchSlice } from "./watch/watchSlice";
import { refreshSlice } from "./weather/refreshSlice";
import { weatherSlice } from "./weather/weatherSlice";

export const slicesReducer = combineSlices(
	deviceSlice,
	favoritesSlice,
	logSlice,
	minimumsSlice,
	notificationsSlice,
	refreshSlice,
	settingsSlice,
	stationListsSlice,
	storageSlice,
	watchSlice,
	weatherSlice,
);

/** Replaces whole slices in one step, when loading from storage or restoring a backup. */
export const slicesReplaced = createAction<Partial<RootState>>("slicesReplaced");

export const rootReducer: Reducer<RootState> = (state, action) =>
	slicesReducer(slicesReplaced.match(action) ? { ...state, ...action.payload } : state, action);
