import * as v from "valibot";
import { airportSchema } from "@/aviation/airports/types";
import { ifrAnswerSchema } from "@/aviation/currency/ifrQuestion";
import { currencyKeySchema } from "@/aviation/currency/items";
import { alertStateSchema } from "@/aviation/minimums/alertState";
import { minimumsSchema } from "@/aviation/minimums/minimums";
import { stationWeatherSchema } from "@/aviation/weather/types";
import { TIME_DISPLAYS } from "@/utils/displayOptions";
import { PRESSURE_UNITS, WIND_UNITS } from "@/utils/units";
import { parseJson } from "./parseJson";
import { timeZoneTableSchema } from "./timeZoneTable";

/** Increment when a field changes its meaning. A device ignores any other format. */
const MESSAGE_FORMAT = 1;

/** The part of a snapshot that only the phone changes. */
export const configurationSchema = v.object({
	display: v.object({
		windUnit: v.picklist(WIND_UNITS),
		pressureUnit: v.picklist(PRESSURE_UNITS),
		timeDisplay: v.picklist(TIME_DISPLAYS),
		uses24HourClock: v.boolean(),
	}),
	refreshIntervalMin: v.pipe(v.number(), v.minValue(1)),
	favoriteIdents: v.array(v.string()),
	primary: v.nullable(v.object({ airport: airportSchema, timeZone: timeZoneTableSchema })),
	minimums: minimumsSchema,
	areAlertsOn: v.boolean(),
	/** From `encodeLog`. As a string, an unchanged log is recognized without being decoded. */
	encodedLog: v.string(),
	ifrAnswer: v.nullable(ifrAnswerSchema),
	hiddenCurrencyKeys: v.array(currencyKeySchema),
});

/** Phone to watch. */
const snapshotSchema = v.object({
	version: v.pipe(v.number(), v.safeInteger()),
	sentAt: v.number(),
	configuration: configurationSchema,
	/** The primary airport's. */
	weather: v.nullable(stationWeatherSchema),
	alertState: alertStateSchema,
});

/** Watch to phone. */
const watchReportSchema = v.object({
	snapshotVersion: snapshotSchema.entries.version,
	/** When the watch applied that snapshot. */
	syncedAt: v.number(),
	alertState: alertStateSchema,
	/** Makes each report distinct, because WatchConnectivity drops an unchanged context. */
	sentAt: v.number(),
});

export type Configuration = v.InferOutput<typeof configurationSchema>;
export type Snapshot = v.InferOutput<typeof snapshotSchema>;
export type WatchReport = v.InferOutput<typeof watchReportSchema>;

export function encodeMessage(body: Snapshot | WatchReport): string {
	return JSON.stringify({ format: MESSAGE_FORMAT, body });
}

function createMessageSchema<Schema extends v.GenericSchema>(body: Schema) {
	return v.object({ format: v.literal(MESSAGE_FORMAT), body });
}

/** Returns null for a damaged message or an unknown format. */
export function decodeSnapshot(text: string): Snapshot | null {
	return parseJson(createMessageSchema(snapshotSchema), text)?.body ?? null;
}

/** Returns null for a damaged message or an unknown format. */
export function decodeWatchReport(text: string | undefined): WatchReport | null {
	return parseJson(createMessageSchema(watchReportSchema), text)?.body ?? null;
}
