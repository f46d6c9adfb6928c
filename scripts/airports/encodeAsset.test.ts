import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { openAirportTable } from "@/aviation/airports/table";
import { buildAirportRecords } from "./airportRecords";
import { encodeAsset } from "./encodeAsset";
import { readSourceData } from "./sourceData";

const VERSION = "2026-06-13";
const AIRPORTS_CSV = `ident,type,name,latitude_deg,longitude_deg,elevation_ft,iso_country,iso_region,municipality,scheduled_service,icao_code,iata_code,gps_code,local_code,keywords
23XS,heliport,Test Pad,31.1,-97.7,,US,US-TX,,no,,,,,
KAAA,small_airport,"Test\tCañon, ""Old"" Field",39.5,-105.25,0,US,US-CO,Cañon City,no,KAAA,,,AAA,
KBBB,closed,Test Closed,39,-105,10,US,US-CO,,no,,,,,
KCCC,large_airport,Test Hub,33.5,-116,-115,US,US-U-A,Thermal,yes,KCCC,CCC,,,
KDDD,medium_airport,Test Regional,41,-88,600,US,US-IL,,no,KDDD,,,,
`;
const RUNWAYS_CSV = `airport_ident,length_ft,surface,closed,le_ident,le_latitude_deg,le_longitude_deg,le_heading_degT,he_ident,he_latitude_deg,he_longitude_deg,he_heading_degT
KAAA,,turf,1,N,,,,S,,,
KCCC,9000,ASP,0,08,33.51,-116,90,26,33.51,-115.97,270
KAAA,3000,CON,0,17,,,,35,,,
`;
const FREQUENCIES_CSV = "airport_ident,type\nKAAA,TWR\nKDDD,CTAF\n23XS,TWR\n";

let sourceDirectory;

beforeEach(() => {
	sourceDirectory = mkdtempSync(join(tmpdir(), "airport-source-"));
	writeFileSync(join(sourceDirectory, "airports.csv"), AIRPORTS_CSV);
	writeFileSync(join(sourceDirectory, "runways.csv.gz"), gzipSync(RUNWAYS_CSV));
	writeFileSync(join(sourceDirectory, "airport-frequencies.csv"), FREQUENCIES_CSV);
});

afterEach(() => rmSync(sourceDirectory, { recursive: true }));

const buildRecords = () =>
	buildAirportRecords(readSourceData(sourceDirectory), Date.parse(VERSION));
const buildTable = () => openAirportTable(encodeAsset(buildRecords(), VERSION));

test("the reader returns every airport as it was written", async () => {
	const table = await buildTable();
	const airports = buildRecords().map(({ airport }) => airport);
	expect(airports.map(({ ident }) => table.findByIdent(ident))).toEqual(airports);
});

test("records the version", async () => {
	expect((await buildTable()).version).toBe(VERSION);
});

test("keeps the airports that are not closed, largest first", async () => {
	const airports = (await buildTable()).searchAirports("test", 10);
	expect(airports.map(({ ident }) => ident)).toEqual(["KCCC", "KDDD", "KAAA", "23XS"]);
});

test.each([
	["a TWR frequency", "KAAA", true],
	["a large airport", "KCCC", true],
	["a CTAF frequency", "KDDD", false],
	["a TWR frequency with a correction", "23XS", false],
])("%s gives %s the tower status %s", async (_name, ident, expected) => {
	expect((await buildTable()).findByIdent(ident).isTowered).toBe(expected);
});

test("names a missing source file", () => {
	rmSync(join(sourceDirectory, "runways.csv.gz"));
	expect(buildRecords).toThrow("neither runways.csv nor runways.csv.gz");
});

test("names the record and column of an invalid value", () => {
	writeFileSync(join(sourceDirectory, "airports.csv"), AIRPORTS_CSV.replace("39.5", "139.5"));
	expect(buildRecords).toThrow("airports.csv: record 2, latitude_deg");
});
