import type { AppLifecycle } from "./appLifecycle";
import type { BackgroundScheduler } from "./backgroundScheduler";
import type { BundledFiles } from "./bundledFiles";
import type { Clock } from "./clock";
import type { DateTimePicker } from "./dateTimePicker";
import type { Device } from "./device";
import type { FileExchange } from "./fileExchange";
import type { Locator } from "./locator";
import type { NetworkMonitor } from "./networkMonitor";
import type { Notifier } from "./notifier";
import type { KeyValueStorage } from "./storage";
import type { WatchLink } from "./watchLink";
import type { WeatherService } from "./weatherService";

/** Every external dependency of the app. An entry point injects the implementations. */
export interface Services {
	appLifecycle: AppLifecycle;
	backgroundScheduler: BackgroundScheduler;
	bundledFiles: BundledFiles;
	clock: Clock;
	DateTimePicker: DateTimePicker;
	device: Device;
	fileExchange: FileExchange;
	locator: Locator;
	networkMonitor: NetworkMonitor;
	notifier: Notifier;
	storage: KeyValueStorage;
	watchLink: WatchLink;
	weather: WeatherService;
}
