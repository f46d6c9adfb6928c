import type { Observable } from "@/dev/observable";
import { WEATHER_PROXY_PATH } from "@/dev/weather/proxyPath";
import { createSampleFetch } from "@/dev/weather/sampleFetch";
import appConfig from "@/app.json";
import type { Services } from "@/services";
import type { Clock } from "@/services/clock";
import type { Locator } from "@/services/locator";
import { createWeatherClient, type FetchText } from "@/services/weatherService";
import { createAirportTableCache } from "@/store/airports/airportTableCache";
import type { Timestamp } from "@/utils/time";
import type { Environment } from "./environment";
import { createMemoryNotifier } from "./memoryNotifier";

interface SimulationOptions extends Pick<Services, "bundledFiles"> {
	environment: Observable<Environment>;
	/** The time before `clockOffsetMs` is added. */
	getBaseTime(): Timestamp;
	/** Lets a test observe or replace the sample service's answers. */
	wrapFetch?(sampleFetch: FetchText): FetchText;
}

function createSimulatedLocator({ getState }: Observable<Environment>): Locator {
	const hasPermission = async () => getState().locationMode !== "denied";
	return {
		hasPermission,
		requestPermission: hasPermission,
		async getPosition() {
			const { locationMode, position } = getState();
			if (locationMode === "unavailable") throw new Error("Location services are disabled");
			return locationMode === "slow" ? new Promise(() => {}) : position;
		},
	};
}

/** The stand-ins that the browser and Jest share. */
export function createSimulatedServices({
	environment,
	bundledFiles,
	getBaseTime,
	wrapFetch,
}: SimulationOptions) {
	const { getState, updateState, subscribe } = environment;
	const getTime = () => getBaseTime() + getState().clockOffsetMs;
	const clock: Clock = {
		getTime,
		getTimeZoneId: () => getState().timeZoneId,
		subscribeToTicks: (onTick) =>
			subscribe((changes) => ("clockOffsetMs" in changes || "timeZoneId" in changes) && onTick()),
	};
	const sampleFetch = createSampleFetch({
		getEnvironment: getState,
		getTime,
		getAirportTable: createAirportTableCache(bundledFiles).getTable,
	});

	return {
		bundledFiles,
		clock,
		locator: createSimulatedLocator(environment),
		notifier: createMemoryNotifier(environment, getTime),
		weather: createWeatherClient({
			baseUrl: WEATHER_PROXY_PATH,
			fetch: wrapFetch?.(sampleFetch) ?? sampleFetch,
			getTime,
		}),
		appLifecycle: {
			isForeground: () => getState().isForeground,
			subscribeToForeground: (onForeground) =>
				subscribe(({ isForeground }) => isForeground && onForeground()),
		},
		backgroundScheduler: { scheduleRefresh: async () => true },
		device: {
			appVersion: appConfig.expo.version,
			getRegionCode: () => getState().regionCode,
			uses24HourClock: () => getState().uses24HourClock,
			createUuid: () => crypto.randomUUID(),
			// Simulates granting every permission there and returning to the app.
			openSystemSettings: async () =>
				updateState({
					notificationPermission: "granted",
					locationMode: "granted",
					isForeground: true,
				}),
		},
		networkMonitor: {
			isOnline: async () => getState().scenario !== "Offline",
			subscribeToChanges: (onChange) =>
				subscribe(({ scenario }) => scenario && onChange(scenario !== "Offline")),
		},
	} satisfies Partial<Services>;
}

export type SimulatedServices = ReturnType<typeof createSimulatedServices>;
