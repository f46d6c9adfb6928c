import type { UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "@/services";
import { coalesceCalls } from "@/utils/async";
import { slicesReplaced } from "../rootReducer";
import type { RootState } from "../types";
import { PERSISTED_SLICES } from "./persistedSlices";
import { createSliceStorage, type SliceState } from "./sliceStorage";
import { storageChanged, type UnreadableSlice } from "./storageSlice";

export interface Persistence {
	/** Loads every slice, and blocks the app if any of the pilot's own data is unreadable. */
	loadState(): Promise<void>;
	/** Archives unreadable rows and unblocks the app. A slice that cannot be archived stays unwritable. */
	continueWithReadableData(): Promise<void>;
	/** Writes the slices that changed. Resolves to whether every write succeeded. */
	saveChanges(): Promise<boolean>;
}

interface StateAccess {
	dispatch(action: UnknownAction): void;
	getState(): RootState;
}

export function createPersistence(
	{ storage, clock }: Services,
	{ dispatch, getState }: StateAccess,
): Persistence {
	const slices = PERSISTED_SLICES.map((slice) => ({
		...slice,
		...createSliceStorage(storage, slice.name, slice),
	}));
	const savedStates = new Map<string, unknown>();

	const isUnreadable = (name: string) =>
		getState().storage.unreadableSlices.some((slice) => slice.name === name);

	async function loadState(): Promise<void> {
		const results = await Promise.all(
			slices.map(async (slice) => ({ ...slice, ...(await slice.readState()) })),
		);
		const loadedStates: Record<string, SliceState> = {};
		const unreadableSlices: UnreadableSlice[] = [];
		for (const { name, label, state, problem } of results) {
			if (state) loadedStates[name] = state;
			if (problem && label) unreadableSlices.push({ name, label, problem });
		}
		dispatch(slicesReplaced(loadedStates as Partial<RootState>));
		// A slice that was never stored counts as changed, so that its header exists before any chunk.
		for (const { name, state } of results) savedStates.set(name, state);
		dispatch(
			storageChanged({
				status: unreadableSlices.length > 0 ? "blocked" : "ready",
				unreadableSlices,
			}),
		);
	}

	async function continueWithReadableData(): Promise<void> {
		// A transient read error must not cause readable data to be archived.
		await loadState();
		const archivePrefix = `archive/${clock.getTime()}`;
		let { unreadableSlices } = getState().storage;
		for (const slice of slices) {
			const problem = unreadableSlices.find(({ name }) => name === slice.name)?.problem;
			// Rows of a newer format stay in place for the version that can read them.
			if (!problem || problem === "newerFormat") continue;
			const isArchived = await slice.archiveRows(archivePrefix).then(
				() => true,
				() => false,
			);
			if (!isArchived) continue;
			savedStates.delete(slice.name);
			unreadableSlices = unreadableSlices.filter(({ name }) => name !== slice.name);
		}
		dispatch(storageChanged({ status: "ready", unreadableSlices }));
	}

	const writeChangedSlices = coalesceCalls(async () => {
		let hasSaveFailed = false;
		for (const { name, writeState } of slices) {
			const state = getState()[name];
			if (state === savedStates.get(name) || isUnreadable(name)) continue;
			try {
				await writeState({ ...state });
				savedStates.set(name, state);
			} catch {
				hasSaveFailed = true;
			}
		}
		dispatch(storageChanged({ hasSaveFailed }));
	});

	async function saveChanges(): Promise<boolean> {
		await writeChangedSlices();
		return !getState().storage.hasSaveFailed;
	}

	return { loadState, continueWithReadableData, saveChanges };
}
