import { statSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { isCalendarDate, type CalendarDate } from "@/utils/calendar";
import { toCalendarDate, UTC_TIME_ZONE } from "@/utils/time";
import { buildAirportRecords } from "./airports/airportRecords";
import { encodeAsset } from "./airports/encodeAsset";
import { findSourceFile, readSourceData } from "./airports/sourceData";

const USAGE = "Usage: npm run build:airports -- DIRECTORY [--date YYYY-MM-DD] [--output FILE]";

/** The CSV files carry no publication date of their own. */
function getModificationDate(sourceDirectory: string): CalendarDate {
	const { mtimeMs } = statSync(findSourceFile(sourceDirectory, "airports.csv"));
	return toCalendarDate(mtimeMs, UTC_TIME_ZONE);
}

function buildAirportAsset(): void {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			date: { type: "string" },
			output: { type: "string", default: "assets/data/airports.bin" },
		},
	});
	const [sourceDirectory] = positionals;
	if (!sourceDirectory || positionals.length > 1) throw new Error(USAGE);
	const version = values.date ?? getModificationDate(sourceDirectory);
	if (!isCalendarDate(version)) throw new Error(`--date must be YYYY-MM-DD, got "${version}"`);

	const records = buildAirportRecords(readSourceData(sourceDirectory), Date.parse(version));
	const assetBytes = encodeAsset(records, version);
	writeFileSync(values.output, assetBytes);
	console.log(
		`${values.output}: ${records.length} airports, ${assetBytes.length} bytes, version ${version}`,
	);
}

try {
	buildAirportAsset();
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
