import { getCalendars } from "expo-localization";
import type { Unsubscribe } from "@/utils/async";
import { SECOND_MS, type Timestamp } from "@/utils/time";

export interface Clock {
	getTime(): Timestamp;
	/** IANA id of the device's current zone. */
	getTimeZoneId(): string;
	subscribeToTicks(onTick: () => void): Unsubscribe;
}

const TICK_INTERVAL_MS = 15 * SECOND_MS;

export const systemClock: Clock = {
	getTime: () => Date.now(),
	getTimeZoneId: () => getCalendars()[0].timeZone ?? "UTC",
	subscribeToTicks(onTick) {
		const timer = setInterval(onTick, TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	},
};
