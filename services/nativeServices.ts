import { fetch } from "expo/fetch";
import { WEATHER_BASE_URL } from "@/aviation/weather/api";
import type { Services } from ".";
import { nativeAppLifecycle } from "./appLifecycle";
import { nativeBackgroundScheduler } from "./backgroundScheduler";
import { nativeBundledFiles } from "./bundledFiles";
import { systemClock } from "./clock";
import { NativeDateTimePicker } from "./dateTimePicker";
import { nativeDevice } from "./device";
import { nativeFileExchange } from "./fileExchange";
import { nativeLocator } from "./locator";
import { nativeNetworkMonitor } from "./networkMonitor";
import { createNativeNotifier } from "./notifier";
import { nativeStorage } from "./storage";
import { createNativeWatchLink } from "./watchLink";
import { createWeatherClient } from "./weatherService";

export function createNativeServices(): Services {
	return {
		appLifecycle: nativeAppLifecycle,
		backgroundScheduler: nativeBackgroundScheduler,
		bundledFiles: nativeBundledFiles,
		clock: systemClock,
		DateTimePicker: NativeDateTimePicker,
		device: nativeDevice,
		fileExchange: nativeFileExchange,
		locator: nativeLocator,
		networkMonitor: nativeNetworkMonitor,
		notifier: createNativeNotifier(),
		storage: nativeStorage,
		watchLink: createNativeWatchLink(),
		weather: createWeatherClient({
			baseUrl: WEATHER_BASE_URL,
			fetch,
			getTime: systemClock.getTime,
		}),
	};
}
