import * as v from "valibot";
import { getAirportStatus, type AirportStatus } from "@/aviation/airportStatus";
import { logSummarySchema } from "@/aviation/currency/summary";
import { alertStateSchema } from "@/aviation/minimums/alertState";
import { backoffSchema } from "@/aviation/weather/responseBackoff";
import { stationWeatherSchema } from "@/aviation/weather/types";
import type { DisplayOptions } from "@/utils/displayOptions";
import type { Timestamp } from "@/utils/time";
import { heldNotificationSchema } from "./heldNotification";
import type { CoreEffect, Environment, FetchRequest } from "./protocol";
import { configurationSchema } from "./sync/messages";
import { restoreTimeZone } from "./sync/timeZoneTable";

/** Before its first snapshot, the watch's state is null. */
export const watchStateSchema = v.object({
	snapshotVersion: v.number(),
	snapshotSentAt: v.number(),
	syncedAt: v.number(),
	configuration: configurationSchema,
	/** `summary` is that of `configuration.encodedLog` on `date`. */
	logCache: v.object({ date: v.string(), summary: logSummarySchema }),
	weather: v.optional(stationWeatherSchema),
	alertState: alertStateSchema,
	heldNotification: v.nullable(heldNotificationSchema),
	lastRequestAt: v.nullable(v.number()),
	/** When a METAR request last failed. */
	lastFailureAt: v.nullable(v.number()),
	backoffs: v.object({ metar: backoffSchema, taf: backoffSchema }),
});

export type WatchState = v.InferOutput<typeof watchStateSchema>;

export interface Transition {
	state: WatchState | null;
	effects?: CoreEffect[];
	requests?: FetchRequest[];
	liveMessage?: string;
}

export function getDisplayOptions(
	{ configuration }: WatchState,
	environment: Environment,
): DisplayOptions {
	const { display, primary } = configuration;
	return {
		...display,
		airportTimeZone: restoreTimeZone(primary?.timeZone ?? environment.timeZone),
		deviceTimeZone: restoreTimeZone(environment.timeZone),
	};
}

/** Returns null without a primary airport. */
export function getPrimaryStatus(
	{ configuration, weather }: WatchState,
	now: Timestamp,
): AirportStatus | null {
	const { primary, minimums } = configuration;
	return primary && getAirportStatus({ airport: primary.airport, weather, minimums, now });
}
