import { shallowEqual } from "react-redux";
import { coalesceCalls } from "@/utils/async";
import type { AppThunk, RootState, StoreApi } from "./types";

/**
 * Keeps something outside the store in step with the state. `effect` runs at launch and whenever
 * an input changes; runs of one listener never overlap.
 */
export interface StoreListener {
	selectInputs(state: RootState): readonly unknown[];
	effect: AppThunk<Promise<unknown> | void>;
}

export function createListenerRunner(
	listeners: readonly StoreListener[],
	{ dispatch, getState }: StoreApi,
) {
	const activeRuns = new Set<Promise<void>>();
	const registrations = listeners.map((listener) => ({
		listener,
		previousInputs: null as readonly unknown[] | null,
		runEffect: coalesceCalls(async () => void (await dispatch(listener.effect))),
	}));

	function runChangedListeners(): void {
		for (const registration of registrations) {
			const inputs = registration.listener.selectInputs(getState());
			if (shallowEqual(inputs, registration.previousInputs)) continue;
			registration.previousInputs = inputs;
			const run = registration.runEffect();
			activeRuns.add(run);
			void run.finally(() => activeRuns.delete(run));
		}
	}

	async function waitUntilIdle(): Promise<void> {
		while (activeRuns.size > 0) await Promise.allSettled([...activeRuns]);
	}

	return { runChangedListeners, waitUntilIdle };
}
