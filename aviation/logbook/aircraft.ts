import { parseAircraftClass, type AircraftClass } from "./aircraftClasses";
import { getNameKey, normalizeCell } from "./cells";
import { memoizeByText } from "./memoize";
import type { RowValues } from "./rowValues";

export interface Aircraft {
	aircraftClass: AircraftClass | null;
	/** Such as "C172"; empty when the file does not say. */
	typeName: string;
	isTrainingDevice: boolean;
}

/** What a file's flights were flown in, most flown first. */
export interface Fleet {
	classes: AircraftClass[];
	/** The `typeName` of each aircraft whose class the file does not give. */
	unclassifiedTypeNames: string[];
}

export interface AircraftResolver {
	/** Records a row of ForeFlight's aircraft table. */
	addAircraftRow(values: RowValues): void;
	getAircraft(flightValues: RowValues): Aircraft;
}

/** A hyphen may not precede the word, so that registrations such as "VH-SIM" do not match. */
const TRAINING_DEVICE_PATTERN =
	/(^|[\s(_/])(sim|simulator|[ab]?atd|pcatd|ftd|ffs|fstd|fnpt|redbird|frasca|training.device)(?![a-z])/;
const REAL_EQUIPMENT_KEYS = ["", "aircraft", "airplane"];

/** Creates the resolver for one file. */
export function createAircraftResolver(): AircraftResolver {
	const aircraftTable = new Map<string, RowValues["texts"]>();
	const getKey = memoizeByText(getNameKey);
	const getTypeName = memoizeByText((text) => normalizeCell(text).toUpperCase());
	const isDeviceName = memoizeByText((text) => TRAINING_DEVICE_PATTERN.test(normalizeCell(text)));
	const getClass = memoizeByText((text) =>
		text === "" || isDeviceName(text) ? null : parseAircraftClass(text),
	);

	return {
		addAircraftRow({ texts }) {
			if (texts.aircraftId) aircraftTable.set(getKey(texts.aircraftId), texts);
		},
		getAircraft({ texts, flags }) {
			const aircraftId = texts.aircraftId ?? "";
			const tableRow = aircraftTable.get(getKey(aircraftId));
			const classText = texts.aircraftClass ?? tableRow?.aircraftClass ?? "";
			const typeText = texts.aircraftType ?? tableRow?.aircraftType ?? "";
			const equipmentText = texts.equipmentType ?? tableRow?.equipmentType ?? "";
			return {
				aircraftClass: getClass(classText),
				typeName: getTypeName(typeText),
				isTrainingDevice:
					flags.trainingDevice ||
					!REAL_EQUIPMENT_KEYS.includes(getKey(equipmentText)) ||
					[aircraftId, classText, typeText].some(isDeviceName),
			};
		},
	};
}

function incrementCount(counts: Map<string, number>, key: string): void {
	counts.set(key, (counts.get(key) ?? 0) + 1);
}

function listKeysByCount(counts: Map<string, number>): string[] {
	return [...counts].sort(([, first], [, second]) => second - first).map(([key]) => key);
}

export function summarizeFleet(flights: readonly { aircraft: Aircraft }[]): Fleet {
	const classesByLabel = new Map<string, AircraftClass>();
	const aircraftClassCounts = new Map<string, number>();
	const deviceClassCounts = new Map<string, number>();
	const typeCounts = new Map<string, number>();
	for (const { aircraft } of flights) {
		const { aircraftClass, typeName, isTrainingDevice } = aircraft;
		if (aircraftClass) {
			classesByLabel.set(aircraftClass.label, aircraftClass);
			incrementCount(
				isTrainingDevice ? deviceClassCounts : aircraftClassCounts,
				aircraftClass.label,
			);
		} else {
			incrementCount(typeCounts, typeName);
		}
	}
	// A class flown only in a training device has no landings to track.
	const classCounts = aircraftClassCounts.size > 0 ? aircraftClassCounts : deviceClassCounts;
	return {
		classes: listKeysByCount(classCounts).map((label) => classesByLabel.get(label)!),
		unclassifiedTypeNames: listKeysByCount(typeCounts),
	};
}
