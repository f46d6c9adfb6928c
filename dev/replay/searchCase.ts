import * as v from "valibot";
import { loadBundledAirportTable } from "../bundledAirports";
import type { ReplayCase } from "./caseFile";

const givenSchema = v.object({ query: v.string() });

export async function runSearchCase(replayCase: ReplayCase) {
	const { query } = v.parse(givenSchema, replayCase.given);
	const [firstResult] = (await loadBundledAirportTable()).searchAirports(query, 1);
	return { first: firstResult?.ident ?? null };
}
