import { useSyncExternalStore } from "react";
import type { Unsubscribe } from "@/utils/async";

export interface Observable<State> {
	getState(): State;
	updateState(changes: Partial<State>): void;
	subscribe(onChange: (changes: Partial<State>) => void): Unsubscribe;
}

export function createObservable<State extends object>(initialState: State): Observable<State> {
	let state = initialState;
	const listeners = new Set<(changes: Partial<State>) => void>();
	return {
		getState: () => state,
		updateState(changes) {
			state = { ...state, ...changes };
			listeners.forEach((listener) => listener(changes));
		},
		subscribe(onChange) {
			listeners.add(onChange);
			return () => void listeners.delete(onChange);
		},
	};
}

export function useObservable<State>(observable: Observable<State>): State {
	return useSyncExternalStore(observable.subscribe, observable.getState);
}
