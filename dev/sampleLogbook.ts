import Papa from "papaparse";
import { addCalendarDays, type CalendarDate } from "@/utils/calendar";
import { createRandom, type Random } from "./random";

const MAX_SPAN_DAYS = 30 * 365;
const AIRPORTS = ["KBJC", "KLMO", "KAPA", "KFNL", "KGXY", "KCOS", "KPUB", "KCYS"];
const APPROACH_TYPES = ["ILS OR LOC RWY 30R", "RNAV (GPS) RWY 29", "VOR-A"];
const REMARKS = [
	"",
	"",
	"Pattern work",
	"Smooth, cold and clear",
	'Steep turns, slow flight and a "simulated" engine failure',
	"Lunch at the café.\nMountain wave on the way home.",
];

const AIRCRAFT_TABLE = [
	["AircraftID", "TypeCode", "equipType (FAA)", "aircraftClass (FAA)"],
	["N0AAA", "C172", "aircraft", "airplane_single_engine_land"],
	["N0BBB", "P28A", "aircraft", "airplane_single_engine_land"],
	["N0CCC", "PA44", "aircraft", "airplane_multi_engine_land"],
	["DESK1", "C172", "aatd", "airplane_single_engine_land"],
];
const WEIGHTED_AIRCRAFT_IDS = ["N0AAA", "N0AAA", "N0AAA", "N0BBB", "N0BBB", "N0CCC", "DESK1"];

// Unused columns bring a row to the 65 or so cells of a real export.
const UNUSED_COLUMNS = Array.from({ length: 44 }, (_, index) => `[Text]Custom${index + 1}`);

function createFlight(random: Random, date: CalendarDate): Record<string, string | number> {
	const createApproach = () =>
		`${random.nextInteger(1, 3)};${random.pickItem(APPROACH_TYPES)};;${random.pickItem(AIRPORTS)};;`;
	const createFlag = (probability: number) => (random.nextBoolean(probability) ? "TRUE" : "");
	const aircraftId = random.pickItem(WEIGHTED_AIRCRAFT_IDS);
	const hours = (random.nextInteger(5, 40) / 10).toFixed(1);
	const landings = random.nextBoolean(0.7) ? 1 : random.nextInteger(2, 6);
	const nightLandings = random.nextBoolean(0.15) ? landings : 0;
	const dayLandings = landings - nightLandings;
	const isInstrument = random.nextBoolean(0.25);
	return {
		Date: date,
		AircraftID: aircraftId,
		From: random.pickItem(AIRPORTS),
		To: random.pickItem(AIRPORTS),
		TotalTime: hours,
		SimulatedFlight: aircraftId === "DESK1" ? hours : "0.0",
		Holds: isInstrument ? random.nextInteger(0, 1) : 0,
		Approach1: isInstrument ? createApproach() : "",
		Approach2: isInstrument && random.nextBoolean(0.4) ? createApproach() : "",
		PilotComments: random.pickItem(REMARKS),
		"Flight Review (FAA)": createFlag(0.01),
		"IPC (FAA)": isInstrument ? createFlag(0.02) : "",
		"Checkride (FAA)": createFlag(0.002),
		"Takeoff Day": dayLandings || "",
		"Landing Full-Stop Day": dayLandings || "",
		DayTakeoffs: dayLandings,
		DayLandingsFullStop: dayLandings,
		NightTakeoffs: nightLandings,
		NightLandingsFullStop: nightLandings,
		AllLandings: landings,
	};
}

interface SampleLogbookOptions {
	flightCount: number;
	/** The date of the latest flight. */
	today: CalendarDate;
	seed: number;
}

/** Returns an invented logbook in ForeFlight's layout, newest flight first. */
export function createSampleLogbook({ flightCount, today, seed }: SampleLogbookOptions): string {
	const random = createRandom(seed);
	const daysPerFlight = Math.min(4, MAX_SPAN_DAYS / flightCount);
	const flights = Array.from({ length: flightCount }, (_, index) =>
		createFlight(random, addCalendarDays(today, -Math.floor(index * daysPerFlight))),
	);
	const columns = [...Object.keys(flights[0] ?? {}), ...UNUSED_COLUMNS];
	return Papa.unparse([
		["ForeFlight Logbook Import"],
		[],
		["Aircraft Table"],
		...AIRCRAFT_TABLE,
		[],
		["Flights Table"],
		columns,
		...flights.map((flight) => columns.map((column) => flight[column] ?? "")),
	]);
}
