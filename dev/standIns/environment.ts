import type { Position } from "@/aviation/airports/types";
import type { NotificationChannel, ScheduledNotification } from "@/aviation/notification";
import type { NotificationPermission } from "@/services/notifier";
import type { Timestamp } from "@/utils/time";

export const SCENARIOS = [
	"Varied",
	"VFR",
	"MVFR",
	"IFR",
	"LIFR",
	"Gusty",
	"Typed METAR",
	"No report",
	"Timeout",
	"HTTP error",
	"Offline",
	"Live",
] as const;
export const LOCATION_MODES = ["granted", "denied", "unavailable", "slow"] as const;

/** The simulated world outside the app. The dev panel and the tests edit it; the stand-ins read it. */
export interface Environment {
	scenario: (typeof SCENARIOS)[number];
	scenarioStartedAt: Timestamp;
	/** The station that "No report" silences. */
	scenarioStation: string | null;
	typedMetar: string;
	clockOffsetMs: number;
	timeZoneId: string;
	uses24HourClock: boolean;
	regionCode: string;
	isForeground: boolean;
	locationMode: (typeof LOCATION_MODES)[number];
	position: Position;
	/** "undetermined" becomes "granted" when the app asks. */
	notificationPermission: NotificationPermission;
	/** Those whose `deliverAt` has passed count as delivered. */
	notifications: ScheduledNotification[];
	tappedChannel: NotificationChannel | null;
}

export const DEFAULT_ENVIRONMENT: Environment = {
	scenario: "Varied",
	scenarioStartedAt: 0,
	scenarioStation: null,
	typedMetar: "",
	clockOffsetMs: 0,
	timeZoneId: "America/Denver",
	uses24HourClock: true,
	regionCode: "US",
	isForeground: true,
	locationMode: "granted",
	position: { lat: 39.95, lon: -105.1 },
	notificationPermission: "undetermined",
	notifications: [],
	tappedChannel: null,
};
