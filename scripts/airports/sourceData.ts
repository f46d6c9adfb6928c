import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, strFromU8 } from "fflate";
import { parse } from "papaparse";
import * as v from "valibot";

const text = v.pipe(
	v.string(),
	v.transform((value) => value.replace(/\s+/g, " ").trim()),
);
const code = v.pipe(text, v.toUpperCase());
const number = v.pipe(text, v.nonEmpty(), v.transform(Number), v.finite());
const optionalNumber = v.union([
	v.pipe(
		v.literal(""),
		v.transform(() => null),
	),
	number,
]);

const airportRowSchema = v.object({
	ident: v.pipe(text, v.nonEmpty()),
	type: v.picklist([
		"large_airport",
		"medium_airport",
		"small_airport",
		"seaplane_base",
		"heliport",
		"balloonport",
		"closed",
	]),
	name: text,
	latitude_deg: v.pipe(number, v.minValue(-90), v.maxValue(90)),
	longitude_deg: v.pipe(number, v.minValue(-180), v.maxValue(180)),
	elevation_ft: optionalNumber,
	iso_country: text,
	iso_region: text,
	municipality: text,
	scheduled_service: text,
	icao_code: code,
	iata_code: code,
	gps_code: code,
	local_code: code,
	keywords: text,
});

const runwayRowSchema = v.object({
	airport_ident: text,
	length_ft: optionalNumber,
	surface: code,
	closed: v.picklist(["0", "1"]),
	le_ident: code,
	le_latitude_deg: optionalNumber,
	le_longitude_deg: optionalNumber,
	le_heading_degT: optionalNumber,
	he_ident: code,
	he_latitude_deg: optionalNumber,
	he_longitude_deg: optionalNumber,
	he_heading_degT: optionalNumber,
});

const frequencyRowSchema = v.object({ airport_ident: text, type: code });
const towerCorrectionSchema = v.object({ ident: text, towered: v.picklist(["yes", "no"]) });

export type AirportRow = v.InferOutput<typeof airportRowSchema>;
export type RunwayRow = v.InferOutput<typeof runwayRowSchema>;
export type SourceData = ReturnType<typeof readSourceData>;

function readCsvFile<Row>(filePath: string, rowSchema: v.GenericSchema<unknown, Row>): Row[] {
	const bytes = readFileSync(filePath);
	const csvText = strFromU8(filePath.endsWith(".gz") ? gunzipSync(bytes) : bytes);
	const { data, errors } = parse(csvText, { header: true, delimiter: ",", skipEmptyLines: true });
	if (errors[0]) throw new Error(`${filePath}: ${errors[0].message}`);
	if (data.length === 0) throw new Error(`${filePath}: no records`);
	return data.map((record, index) => {
		const result = v.safeParse(rowSchema, record);
		if (result.success) return result.output;
		const [issue] = result.issues;
		throw new Error(`${filePath}: record ${index + 1}, ${v.getDotPath(issue)}: ${issue.message}`);
	});
}

export function findSourceFile(directory: string, fileName: string): string {
	const filePath = [fileName, `${fileName}.gz`]
		.map((name) => join(directory, name))
		.find(existsSync);
	if (!filePath) throw new Error(`${directory} contains neither ${fileName} nor ${fileName}.gz`);
	return filePath;
}

/** Reads and validates OurAirports' three CSV files in `directory`, and the tower corrections. */
export function readSourceData(directory: string) {
	const findFile = (fileName: string) => findSourceFile(directory, fileName);
	return {
		airports: readCsvFile(findFile("airports.csv"), airportRowSchema),
		runways: readCsvFile(findFile("runways.csv"), runwayRowSchema),
		frequencies: readCsvFile(findFile("airport-frequencies.csv"), frequencyRowSchema),
		towerCorrections: readCsvFile(join(__dirname, "tower-corrections.csv"), towerCorrectionSchema),
	};
}
