import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { AIRPORT_ASSET_PATH, loadBundledAirportTable } from "@/dev/bundledAirports";
import { openAirportTable } from "./table";

const assetBytes = new Uint8Array(readFileSync(AIRPORT_ASSET_PATH));
let table;

beforeAll(async () => {
	table = await loadBundledAirportTable();
});

describe("openAirportTable", () => {
	test("reports progress that rises from 0 to 1", async () => {
		const fractions = [];
		await openAirportTable(assetBytes, (fraction) => void fractions.push(fraction));
		expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
		expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
	});

	test("pauses until onProgress resolves", async () => {
		const onProgress = jest.fn(() => new Promise(() => {}));
		openAirportTable(assetBytes, onProgress);
		await new Promise(setImmediate);
		expect(onProgress).toHaveBeenCalledTimes(1);
	});

	test("opens an unaligned view of a larger buffer", async () => {
		const view = new Uint8Array(assetBytes.length + 1).subarray(1);
		view.set(assetBytes);
		expect((await openAirportTable(view)).findByIdent("KSEA")).toEqual(table.findByIdent("KSEA"));
	});

	test.each([
		["an empty file", new Uint8Array()],
		["a zero-filled file", new Uint8Array(4096)],
		["a truncated file", assetBytes.subarray(0, 1_000_000)],
		["another kind of file", new TextEncoder().encode("<html>Not found</html>")],
	])("rejects %s", async (_name, bytes) => {
		await expect(openAirportTable(bytes)).rejects.toThrow("Airport asset is damaged");
	});

	test("rejects any flipped bit", async () => {
		const property = fc.asyncProperty(
			fc.nat(assetBytes.length - 1),
			fc.nat(7),
			async (offset, bit) => {
				const damagedBytes = assetBytes.slice();
				damagedBytes[offset] ^= 1 << bit;
				await expect(openAirportTable(damagedBytes)).rejects.toThrow("Airport asset is damaged");
			},
		);
		await fc.assert(property, { numRuns: 25 });
	});
});

describe("findByIdent", () => {
	test("returns the airport's data", () => {
		expect(table.findByIdent("ENTC")).toMatchObject({
			municipality: "Tromsø",
			country: "NO",
			timeZoneId: "Europe/Oslo",
		});
	});

	test.each(["", "BJC", "KBJ", "KFLY", "KBJC\tBJC"])("returns null for %j", (ident) => {
		expect(table.findByIdent(ident)).toBeNull();
	});

	test.each([
		["KSEA", "16L", 180],
		["PATK", "19", 207],
		["KLWT", "26", 270],
		["CYRB", "17T", 167],
		["CYAB", "13", 128],
	])("%s runway %s has a true heading of %d°", (ident, endIdent, expectedDeg) => {
		const ends = table.findByIdent(ident).runways.flatMap((runway) => runway.ends);
		expect(ends).toContainEqual({ ident: endIdent, headingTrueDeg: expectedDeg });
	});
});

describe("findByStation", () => {
	test("finds an airport whose ident differs from its station", () => {
		expect(table.findByStation("KFLY").map(({ ident }) => ident)).toEqual(["K00V"]);
	});

	test.each(["", "KFL"])("returns nothing for %j", (station) => {
		expect(table.findByStation(station)).toEqual([]);
	});
});

describe("findNearest", () => {
	test("gives the distance and bearing from the position", () => {
		const { lat, lon } = table.findByIdent("KDEN");
		expect(table.findNearest({ lat: lat + 1 / 60, lon }, 1)).toMatchObject([
			{ airport: { ident: "KDEN" }, distanceNm: expect.closeTo(1), bearingTrueDeg: 180 },
		]);
	});

	test("skips the heliports of a city center", () => {
		const types = table
			.findNearest({ lat: 34.05, lon: -118.24 }, 5)
			.map(({ airport }) => airport.type);
		expect(types).toHaveLength(5);
		expect(types).not.toContain("heliport");
	});

	test("looks across the antimeridian", () => {
		expect(table.findNearest({ lat: -16.69, lon: 179.99 }, 1)[0].airport.ident).toBe("NFNM");
	});

	test("returns nothing for an invalid position", () => {
		expect(table.findNearest({ lat: NaN, lon: 0 }, 3)).toEqual([]);
	});
});
