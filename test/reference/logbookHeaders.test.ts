import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { importLogbook } from "@/test/support/logbookImport";
import { getReferencePath } from "@/test/support/referenceData";

/** Inserts each record, given as cells by column name, below the header row that has its first key. */
function fillReferenceFile(fileName, records, delimiter = ",") {
	const text = readFileSync(getReferencePath(`logbooks/${fileName}`), "utf8");
	const rows = Papa.parse(text, { delimiter }).data.flatMap((row) => [
		row,
		...records
			.filter((record) => row.includes(Object.keys(record)[0]))
			.map((record) => row.map((name) => record[name] ?? "")),
	]);
	return Papa.unparse(rows, { delimiter });
}

function createForeFlightAircraft(AircraftID, equipType, aircraftClass) {
	return {
		TypeCode: "TEST",
		AircraftID,
		equipType,
		"equipType (FAA)": equipType,
		"Category/Class": aircraftClass,
		"aircraftClass (FAA)": aircraftClass,
	};
}

function createForeFlightFlight(date, AircraftID, cells = {}) {
	return {
		TotalTime: "1.5",
		Date: date,
		AircraftID,
		To: "KBJC",
		Night: "1.5",
		"Takeoff Night": 3,
		"Takeoff Night Towered": 2,
		NightTakeoffs: 3,
		"Landing Full-Stop Night": 2,
		"Landing Full-Stop Night Towered": 1,
		NightLandingsFullStop: 2,
		"Landing Touch-and-Go Night": 1,
		AllLandings: 3,
		...cells,
	};
}

test.each(["foreflight-2025-headers.csv", "foreflight-template.csv"])(
	"reads flights under the headers of %s",
	async (fileName) => {
		const text = fillReferenceFile(fileName, [
			createForeFlightAircraft("N0AAA", "aircraft", "airplane_single_engine_land"),
			createForeFlightAircraft("N0BBB", "aircraft", "rotorcraft_helicopter"),
			createForeFlightAircraft("DESK1", "aatd", "airplane_single_engine_land"),
			createForeFlightFlight("2026-12-01", "N0AAA", {
				"Flight Review": "TRUE",
				"Flight Review (FAA)": "TRUE",
			}),
			createForeFlightFlight("2026-12-02", "DESK1", {
				Holds: 1,
				Approach1: "2;ILS RWY 30R;30R;KBJC;;",
				Approach6: "1;VOR-A;;KLMO;;",
				IPC: "TRUE",
				"IPC (FAA)": "TRUE",
			}),
			createForeFlightFlight("2026-12-03", "N0BBB"),
		]);
		expect(await importLogbook(text)).toMatchObject({
			questionIds: ["aircraftClass", "interceptTrack"],
			entries: [
				"2026-12-01 day 1/0",
				"2026-12-01 night 2/3",
				"2026-12-01 review",
				"2026-12-02 instrument 3 hold track",
				"2026-12-02 ipc",
			],
			skippedRows: [{ reason: "Helicopter is not in the category that you track." }],
		});
	},
);

test("reads flights under MyFlightbook's header", async () => {
	const flight = {
		"Flight ID": 1001,
		"Aircraft ID": 52,
		"Category/Class": "ASEL",
		Landings: 4,
		"FS Night Landings": 3,
		"FS Day Landings": 0,
		"Simulated Instrument": "0.5",
		"Date of Signature": "2026-12-24",
		Comments: "Smooth",
	};
	const text = fillReferenceFile("myflightbook-header.csv", [
		{
			...flight,
			Date: "2026-12-01",
			"Tail Number": "N0AAA",
			"Flight Properties": "Takeoffs - Night: 2; Commercial Checkride",
		},
		{ ...flight, Date: "2026-12-02", "Tail Number": "SIM0042", Approaches: 6, Hold: "Yes" },
	]);
	const result = await importLogbook(text);
	expect(result).toMatchObject({
		questionIds: ["interceptTrack", "dayTakeoffs", "checkrideReview"],
		entries: [
			"2026-12-01 day 1/2",
			"2026-12-01 night 3/2",
			"2026-12-01 review",
			"2026-12-02 instrument 6 hold track",
		],
		skippedRows: [],
	});
	expect(result.newEntries[0].note).toBe("N0AAA • Smooth");
});

test("reads flights under LogTen's header", async () => {
	const flight = {
		"Aircraft Type": "C172",
		To: "KLMO",
		"Sim Inst": "0:30",
		"Day T/O": 1,
		"Night T/O": 2,
		"Night Ldg": 3,
	};
	const text = fillReferenceFile(
		"logten-header.txt",
		[
			{ ...flight, Date: "2026-12-01", "Flight Review": 1 },
			{
				...flight,
				Date: "2026-12-02",
				Simulator: "1:00",
				"Approach 2": "4;ILS;30R;KBJC",
				Holds: 1,
			},
		],
		"\t",
	);
	expect(await importLogbook(text)).toMatchObject({
		questionIds: ["interceptTrack", "fullStop"],
		entries: [
			"2026-12-01 day 0/1",
			"2026-12-01 night 3/2",
			"2026-12-01 review",
			"2026-12-02 instrument 4 hold track",
		],
		skippedRows: [],
	});
});
