import { nativeApplicationVersion } from "expo-application";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";

export interface Device {
	appVersion: string | null;
	/** ISO 3166-1 code of the locale's region. */
	getRegionCode(): string | null;
	uses24HourClock(): boolean;
	createUuid(): string;
	openSystemSettings(): Promise<void>;
}

export const nativeDevice: Device = {
	appVersion: nativeApplicationVersion,
	getRegionCode: () => getLocales()[0].regionCode,
	uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
	createUuid: randomUUID,
	openSystemSettings: openSettings,
};
