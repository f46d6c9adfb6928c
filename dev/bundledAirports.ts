import { readFile } from "node:fs/promises";
import { openAirportTable } from "@/aviation/airports/table";
import type { Airport, AirportTable } from "@/aviation/airports/types";

/** Relative to the repository root, where npm runs every script. */
export const AIRPORT_ASSET_PATH = "assets/data/airports.bin";

let tablePromise: Promise<AirportTable> | undefined;

/** Opens the committed asset in Node, once per process. */
export function loadBundledAirportTable(): Promise<AirportTable> {
	tablePromise ??= readFile(AIRPORT_ASSET_PATH).then(openAirportTable);
	return tablePromise;
}

export async function loadBundledAirport(ident: string): Promise<Airport> {
	const airport = (await loadBundledAirportTable()).findByIdent(ident);
	if (!airport) throw new Error(`No airport with ident "${ident}" in the bundled table`);
	return airport;
}
