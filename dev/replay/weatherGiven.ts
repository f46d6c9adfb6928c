import * as v from "valibot";
import type { AirportStatusInput } from "@/aviation/airportStatus";
import { DEFAULT_MINIMUMS, minimumsSchema } from "@/aviation/minimums/minimums";
import { decodeMetarReply, decodeTafReply } from "@/aviation/weather/replies";
import { mergeMetars, mergeTaf } from "@/aviation/weather/stationWeather";
import type { StationWeather } from "@/aviation/weather/types";
import { deriveGivenAirport, givenAirportSchema, resolveGivenAirport } from "./givenAirport";

export const givenTimeSchema = v.pipe(v.string(), v.transform(Date.parse), v.number());

/** The fields that `weather` and `alerts` cases share. */
export const sharedGivenEntries = {
	airport: v.nullish(givenAirportSchema),
	metars: v.nullish(v.array(v.unknown()), []),
	minimums: v.pipe(
		v.nullish(v.partial(minimumsSchema), {}),
		v.transform((minimums) => ({ ...DEFAULT_MINIMUMS, ...minimums })),
	),
};

const weatherGivenSchema = v.object({
	...sharedGivenEntries,
	now: givenTimeSchema,
	taf: v.optional(v.unknown()),
});

export interface ResolvedWeatherGiven extends AirportStatusInput {
	weather: StationWeather;
}

/** Passes a `weather` case's records through the app's decoders, as replies that arrive in order. */
export async function resolveWeatherGiven(given: unknown): Promise<ResolvedWeatherGiven> {
	const { airport: givenAirport, metars, taf, minimums, now } = v.parse(weatherGivenSchema, given);
	const airport = await resolveGivenAirport(
		givenAirport ?? deriveGivenAirport([...metars, taf]),
		now,
	);
	const station = airport.station ?? airport.ident;
	const request = { stations: [station], now };

	const tafReply = decodeTafReply(JSON.stringify(taf ? [taf] : []), request);
	let weather = mergeMetars(undefined, station, [], now);
	weather = mergeTaf(weather, station, tafReply.reports[0] ?? null, now);
	for (const record of metars) {
		const { reports } = decodeMetarReply(JSON.stringify([record]), request);
		weather = mergeMetars(weather, station, reports, now);
	}
	return { airport, weather, minimums, now };
}
