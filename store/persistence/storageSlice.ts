import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from "../types";
import type { ReadProblem } from "./sliceStorage";

export interface UnreadableSlice {
	name: string;
	label: string;
	problem: ReadProblem;
}

interface StorageState {
	/** "blocked" waits for the pilot's decision about `unreadableSlices`. */
	status: "loading" | "blocked" | "ready";
	/** These slices are never written, so that their rows survive. */
	unreadableSlices: UnreadableSlice[];
	hasSaveFailed: boolean;
}

const initialState: StorageState = {
	status: "loading",
	unreadableSlices: [],
	hasSaveFailed: false,
};

export const storageSlice = createSlice({
	name: "storage",
	initialState,
	reducers: {
		storageChanged(state, action: PayloadAction<Partial<StorageState>>) {
			Object.assign(state, action.payload);
		},
	},
});

export const { storageChanged } = storageSlice.actions;

/** While true, the state lacks some stored data and must not replace reminders or the watch's copy. */
export const selectHasUnreadableData = (state: RootState) =>
	state.storage.unreadableSlices.length > 0;
