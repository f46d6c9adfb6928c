import { configureStore } from "@reduxjs/toolkit";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/utils/async";
import { createAirportTableCache } from "./airports/airportTableCache";
import { readDeviceState, subscribeToDevice } from "./device/deviceThunks";
import { selectFavorites } from "./favorites/favoritesSlice";
import { createListenerRunner } from "./listeners";
import { alertListener } from "./notifications/alertListener";
import { briefingListener } from "./notifications/briefingListener";
import { reminderListener } from "./notifications/reminderListener";
import { createPersistence } from "./persistence/persistence";
import { loadStoredState, persistenceListener } from "./persistence/persistenceThunks";
import { rootReducer } from "./rootReducer";
import type { ThunkContext } from "./types";
import { connectToWatch, watchListeners } from "./watch/watchSync";
import { startRefreshCycle } from "./weather/refreshCycle";
import { selectWeatherFailure } from "./weather/refreshSlice";
import { refreshListener } from "./weather/refreshWeather";

const LISTENERS = [
	persistenceListener,
	refreshListener,
	alertListener,
	briefingListener,
	reminderListener,
	...watchListeners,
];

function createStore(services: Services) {
	const extraArgument: ThunkContext = {
		services,
		airportTableCache: createAirportTableCache(services.bundledFiles),
		weatherRequests: new Map(),
		persistence: createPersistence(services, {
			dispatch: (action) => void store.dispatch(action),
			getState: () => store.getState(),
		}),
	};
	const store = configureStore({
		reducer: rootReducer,
		// Both development checks traverse the whole log on every action.
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument },
				immutableCheck: false,
				serializableCheck: false,
			}),
	});
	return store;
}

/**
 * Creates the store and starts loading it. An entry point creates one runtime, which the screens
 * and the background task share, so neither can overwrite the other's changes.
 */
export function createRuntime(services: Services) {
	const store = createStore(services);
	const { runChangedListeners, waitUntilIdle } = createListenerRunner(LISTENERS, store);
	const subscriptions: Unsubscribe[] = [];

	async function startListeners(): Promise<void> {
		subscriptions.push(await store.dispatch(connectToWatch()));
		store.dispatch(startRefreshCycle());
		subscriptions.push(store.subscribe(runChangedListeners));
		runChangedListeners();
	}

	// Listeners must not act on default state, so they wait for a complete load or the pilot's decision.
	let listenerStartup: Promise<void> | null = null;
	const deviceRead = store.dispatch(readDeviceState());
	subscriptions.push(
		store.dispatch(subscribeToDevice()),
		store.subscribe(() => {
			if (store.getState().storage.status === "ready")
				listenerStartup ??= deviceRead.then(startListeners);
		}),
	);
	const initialLoad = store.dispatch(loadStoredState());

	async function waitUntilSettled(): Promise<void> {
		await initialLoad;
		await listenerStartup;
		await waitUntilIdle();
	}

	/** Resolves once every resulting notification and write is done, to whether weather arrived. */
	async function runBackgroundRefresh(): Promise<boolean> {
		await initialLoad;
		// Storage can be unreadable before a phone's first unlock.
		if (store.getState().storage.status === "blocked") await store.dispatch(loadStoredState());
		await store.dispatch(readDeviceState());
		store.dispatch(startRefreshCycle());
		await waitUntilSettled();
		const state = store.getState();
		return (
			state.storage.status === "ready" &&
			selectWeatherFailure(state, selectFavorites(state)) === null
		);
	}

	return {
		store,
		services,
		waitUntilSettled,
		runBackgroundRefresh,
		dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
	};
}

export type Runtime = ReturnType<typeof createRuntime>;
