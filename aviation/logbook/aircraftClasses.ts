import { capitalizeFirst } from "@/utils/text";
import { getNameKey, normalizeCell } from "./cells";

export interface AircraftClass {
	/** Identifies the class, and is shown to the pilot. */
	label: string;
	category: string;
}

/** Each pattern matches a name key: "airplane_single_engine_land" is "airplanesingleengineland". */
const KNOWN_CLASSES: readonly [label: string, category: string, pattern: RegExp][] = [
	["Airplane single-engine land", "airplane", /^(airplane|a)?(sel|singleengineland)$/],
	["Airplane multi-engine land", "airplane", /^(airplane|a)?(mel|multiengineland)$/],
	["Airplane single-engine sea", "airplane", /^(airplane|a)?(ses|singleenginesea)$/],
	["Airplane multi-engine sea", "airplane", /^(airplane|a)?(mes|multienginesea)$/],
	["Airplane single-engine", "airplane", /^(airplane)?singleengine$/],
	["Airplane multi-engine", "airplane", /^(airplane)?multiengine$/],
	// 14 CFR 61.57(c) names helicopters, not rotorcraft, so a gyroplane is a category apart.
	["Helicopter", "helicopter", /^(rotorcraft)?helicopter$/],
	["Gyroplane", "gyroplane", /^(rotorcraft)?gyroplane$/],
	["Glider", "glider", /^glider$/],
];

function findKnownClass(name: string): AircraftClass | null {
	const key = getNameKey(name);
	const match = KNOWN_CLASSES.find(([, , pattern]) => pattern.test(key));
	return match ? { label: match[0], category: match[1] } : null;
}

export function isKnownClassName(name: string): boolean {
	return findKnownClass(name) !== null;
}

/** A name that is not in the table is a class and a category of its own. */
export function parseAircraftClass(name: string): AircraftClass {
	const label = capitalizeFirst(normalizeCell(name).replace(/_/g, " "));
	return findKnownClass(name) ?? { label, category: label };
}
