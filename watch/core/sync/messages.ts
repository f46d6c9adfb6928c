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

/** Phone to watch, in reply to a report that was sent as a live message. */
const phoneReplySchema = v.object({ alertState: alertStateSchema, minimums: minimumsSchema });

export type Configuration = v.InferOutput<typeof configurationSchema>;
export type Snapshot = v.InferOutput<typeof snapshotSchema>;
export type WatchReport = v.InferOutput<typeof watchReportSchema>;
type PhoneReply = v.InferOutput<typeof phoneReplySchema>;

export function encodeMessage(body: Snapshot | WatchReport | PhoneReply): string {
	return JSON.stringify({ format: MESSAGE_FORMAT, body });
}

export function encodePhoneReply({ alertState, configuration }: Snapshot): string {
	return encodeMessage({ alertState, minimums: configuration.minimums });
}

/** The decoder returns null for a damaged message or an unknown format. */
function createDecoder<Body>(body: v.GenericSchema<unknown, Body>) {
	const schema = v.object({ format: v.literal(MESSAGE_FORMAT), body });
	return (text: string | undefined): Body | null => parseJson(schema, text)?.body ?? null;
}

export const decodeSnapshot = createDecoder(snapshotSchema);
export const decodeWatchReport = createDecoder(watchReportSchema);
export const decodePhoneReply = createDecoder(phoneReplySchema);
