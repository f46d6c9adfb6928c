import { createObservable, type Observable } from "@/dev/observable";

/** Survives a reload, as the world outside an app survives its restart. */
export function createStoredObservable<State extends object>(
	storageKey: string,
	defaultState: State,
): Observable<State> {
	const storedState = JSON.parse(localStorage.getItem(storageKey) ?? "{}") as Partial<State>;
	const observable = createObservable({ ...defaultState, ...storedState });
	observable.subscribe(() =>
		localStorage.setItem(storageKey, JSON.stringify(observable.getState())),
	);
	return observable;
}
