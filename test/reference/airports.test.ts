import { readFileSync } from "node:fs";
import * as v from "valibot";
import { getDistanceNm } from "@/aviation/airports/geo";
import { getRunwayLayout } from "@/aviation/airports/runwayLayout";
import { airportSchema } from "@/aviation/airports/types";
import { AIRPORT_ASSET_PATH, loadBundledAirportTable } from "@/dev/bundledAirports";
import { createRandom } from "@/dev/random";
import { buildAirportRecords } from "@/scripts/airports/airportRecords";
import { encodeAsset } from "@/scripts/airports/encodeAsset";
import { readSourceData } from "@/scripts/airports/sourceData";
import { getReferencePath } from "@/test/support/referenceData";

let table;
let records;
let airports;

beforeAll(async () => {
	table = await loadBundledAirportTable();
	records = buildAirportRecords(
		readSourceData(getReferencePath("../source-data")),
		Date.parse(table.version),
	);
	airports = records.map(({ airport }) => airport);
});

function sampleRecords(count) {
	const random = createRandom(count);
	return Array.from({ length: count }, () => random.pickItem(records));
}

const listIdents = (results) => results.map(({ ident }) => ident);

test("the committed asset is what the builder produces", () => {
	expect(readFileSync(AIRPORT_ASSET_PATH).equals(encodeAsset(records, table.version))).toBe(true);
});

test("every airport satisfies the storage schema", () => {
	expect(listIdents(airports.filter((airport) => !v.is(airportSchema, airport)))).toEqual([]);
});

test("every runway layout fits the unit circle", () => {
	const fitsUnitCircle = (airport) =>
		getRunwayLayout(airport)
			.flatMap((segment) => segment.thresholds)
			.every(({ x, y }) => Math.hypot(x, y) < 1.000001);
	expect(listIdents(airports.filter((airport) => !fitsUnitCircle(airport)))).toEqual([]);
});

test("sampled airports are read back as built", () => {
	for (const { airport } of sampleRecords(1000)) {
		// The JSON round trip turns -0 into 0, as the manifest does.
		expect(table.findByIdent(airport.ident)).toEqual({
			...JSON.parse(JSON.stringify(airport)),
			lat: expect.closeTo(airport.lat, 4),
			lon: expect.closeTo(airport.lon, 4),
		});
	}
});

test("sampled airports are found by each code, and by town and name in reverse order", () => {
	const failedQueries = sampleRecords(2000).flatMap(({ airport, codes }) => {
		const reversedWords = `${airport.name} ${airport.municipality}`.split(" ").reverse().join(" ");
		return [...codes, reversedWords.toUpperCase()].filter(
			(query) => !listIdents(table.searchAirports(query, 1000)).includes(airport.ident),
		);
	});
	expect(failedQueries).toEqual([]);
});

test("findNearest agrees with sorting every airport by distance", () => {
	const airfields = airports.filter(({ type }) => !["heliport", "balloonport"].includes(type));
	for (const { airport } of sampleRecords(10)) {
		const origin = { lat: airport.lat * 0.99, lon: airport.lon * 0.99 };
		const distancesNm = Float64Array.from(airfields, (airfield) =>
			getDistanceNm(origin, airfield),
		).sort();
		expect(table.findNearest(origin, 10).map(({ distanceNm }) => distanceNm)).toEqual(
			Array.from(distancesNm.subarray(0, 10), (distanceNm) => expect.closeTo(distanceNm)),
		);
	}
});
