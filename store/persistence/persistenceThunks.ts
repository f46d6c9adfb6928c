import type { StoreListener } from "../listeners";
import type { AppThunk } from "../types";
import { PERSISTED_SLICES } from "./persistedSlices";

export function loadStoredState(): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { persistence }) => persistence.loadState();
}

export function continueWithReadableData(): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { persistence }) => persistence.continueWithReadableData();
}

export function saveChanges(): AppThunk<Promise<boolean>> {
	return (_dispatch, _getState, { persistence }) => persistence.saveChanges();
}

export const persistenceListener: StoreListener = {
	selectInputs: (state) => PERSISTED_SLICES.map(({ name }) => state[name]),
	effect: saveChanges(),
};
