import { readFile } from "node:fs/promises";
import { AIRPORT_ASSET_PATH, loadBundledAirport } from "@/dev/bundledAirports";
import { createObservable } from "@/dev/observable";
import { DEFAULT_ENVIRONMENT } from "@/dev/standIns/environment";
import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import { createSimulatedServices } from "@/dev/standIns/simulatedServices";
import { createSimulatedWatch } from "@/dev/watch/simulatedWatch";
import { favoriteAdded } from "@/store/favorites/favoritesSlice";
import { createRuntime } from "@/store/runtime";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { MINUTE_MS } from "@/utils/time";
import { NOW, WITHIN_GROUPS } from "./weatherFixtures";

/** A phone whose clock stands at NOW until moved. Its storage and notifications outlive a relaunch. */
export function createSimulatedPhone({ storedRows, ...environmentOverrides } = {}) {
	const environment = createObservable({
		...DEFAULT_ENVIRONMENT,
		scenario: "Typed METAR",
		typedMetar: WITHIN_GROUPS,
		notificationPermission: "granted",
		...environmentOverrides,
	});
	const simulatedServices = createSimulatedServices({
		environment,
		bundledFiles: { readAirportData: () => readFile(AIRPORT_ASSET_PATH) },
		getBaseTime: () => NOW,
		wrapFetch: (sampleFetch) => (url, init) => {
			phone.requests.push({ url, headers: init.headers });
			return phone.handleRequest(url, () => sampleFetch(url, init));
		},
	});
	const watch = createSimulatedWatch({
		environment,
		services: simulatedServices,
		createState: (_, state) => createObservable(state),
	});

	const phone = {
		environment,
		watch,
		services: {
			...simulatedServices,
			DateTimePicker: () => null,
			fileExchange: { pickFile: async () => null, shareFile: async () => {} },
			storage: createMemoryStorage(storedRows),
			watchLink: watch.link,
		},
		runtime: null,
		requests: [],
		/** Replace to script the weather service. */
		handleRequest: (_url, getSampleResponse) => getSampleResponse(),

		getState: () => phone.runtime.store.getState(),
		getTime: simulatedServices.clock.getTime,

		async launch() {
			phone.runtime?.dispose();
			phone.runtime = createRuntime(phone.services);
			await phone.runtime.waitUntilSettled();
		},
		async dispatch(action) {
			const result = await phone.runtime.store.dispatch(action);
			await phone.runtime.waitUntilSettled();
			return result;
		},
		async updateEnvironment(changes) {
			environment.updateState(changes);
			await phone.runtime.waitUntilSettled();
		},
		advanceClock: (durationMs) =>
			phone.updateEnvironment({ clockOffsetMs: environment.getState().clockOffsetMs + durationMs }),

		/** Publishes a METAR `delayMin` from now, then brings the app to the foreground. */
		receiveMetar: (groups, delayMin = 1) =>
			phone.updateEnvironment({
				scenario: "Typed METAR",
				typedMetar: groups,
				scenarioStartedAt: phone.getTime() + delayMin * MINUTE_MS,
				clockOffsetMs: environment.getState().clockOffsetMs + delayMin * MINUTE_MS,
				isForeground: true,
			}),

		listNotifications: (channel) =>
			environment.getState().notifications.filter(({ content }) => content.channel === channel),
		listPending: (channel) =>
			phone
				.listNotifications(channel)
				.filter(({ deliverAt }) => deliverAt > phone.getTime())
				.sort((first, second) => first.deliverAt - second.deliverAt),
		listDelivered: (channel) =>
			phone.listNotifications(channel).filter(({ deliverAt }) => deliverAt <= phone.getTime()),
	};
	return phone;
}

/** Launches a phone past the first run. `airports` holds records, or idents in the bundled table. */
export async function launchPhone(airports, options) {
	const phone = createSimulatedPhone(options);
	await phone.launch();
	const records = await Promise.all(
		airports.map((airport) =>
			typeof airport === "string" ? loadBundledAirport(airport) : airport,
		),
	);
	for (const airport of records) phone.runtime.store.dispatch(favoriteAdded({ airport }));
	await phone.dispatch(settingsChanged({ disclaimerAcceptedAt: NOW }));
	return phone;
}
