import * as v from "valibot";
import { getTimeZone } from "@/utils/intlTimeZone";
import { handleEvent } from "@/watch/core";
import type { CoreInput } from "@/watch/core/protocol";
import { encodeMessage } from "@/watch/core/sync/messages";
import { createTimeZoneTable } from "@/watch/core/sync/timeZoneTable";
import { getCurrentComplications } from "../watch/currentFaces";
import { createSampleSnapshot } from "../watch/sampleSnapshot";
import type { ReplayCase } from "./caseFile";
import { caseLogSchema } from "./currencyCase";
import { resolveWeatherGiven } from "./weatherGiven";

const givenSchema = v.object({
	airport: v.optional(v.unknown()),
	log: v.nullish(caseLogSchema, []),
});

/**
 * The case as the first snapshot of a watch in the airport's time zone. A null `airport` without
 * reports is a watch that has no primary airport.
 */
export async function createWatchInput(replayCase: ReplayCase): Promise<CoreInput> {
	const given = await resolveWeatherGiven(replayCase.given);
	const { airport: givenAirport, log: entries } = v.parse(givenSchema, replayCase.given);
	const hasAirport =
		givenAirport !== null || given.weather.metars.length > 0 || given.weather.taf !== null;
	const snapshot = createSampleSnapshot({
		...given,
		airport: hasAirport ? given.airport : null,
		entries,
	});
	return {
		event: { snapshot: { text: encodeMessage(snapshot) } },
		now: given.now,
		timeZone: createTimeZoneTable(getTimeZone(given.airport.timeZoneId), given.now),
		device: { isPhoneReachable: true, canNotify: true },
	};
}

export async function runWatchCase(replayCase: ReplayCase) {
	const input = await createWatchInput(replayCase);
	const complications = getCurrentComplications(handleEvent(input).timelines, input.now);
	return {
		complications: complications.map(({ family, face }) => ({ family, label: face.label })),
	};
}
