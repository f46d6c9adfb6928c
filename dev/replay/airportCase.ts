import * as v from "valibot";
import { loadBundledAirport } from "../bundledAirports";
import type { ReplayCase } from "./caseFile";

const givenSchema = v.object({ ident: v.string() });

export async function runAirportCase(replayCase: ReplayCase) {
	const { ident } = v.parse(givenSchema, replayCase.given);
	const { station, isTowered, timeZoneId } = await loadBundledAirport(ident);
	return { station, towered: isTowered, timeZone: timeZoneId };
}
