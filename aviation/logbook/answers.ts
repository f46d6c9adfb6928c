import { parseAircraftClass, type AircraftClass } from "./aircraftClasses";
import type { DateOrder } from "./dates";
import { hasInstrumentActivity, hasTakeoffOrLanding } from "./flightActivity";
import type { FlightRow, ImportAnswers, Logbook } from "./types";

export type YesNoQuestionId =
	| "sameClass"
	| `aircraftType:${string}`
	| "interceptTrack"
	| "fullStop"
	| "nightTakeoffs"
	| "dayTakeoffs"
	| "checkrideReview"
	| `checkrideIpc:${number}`;

/** A logbook with the pilot's answers applied. */
export interface ImportContext {
	logbook: Logbook;
	/** Null until the file or an answer settles it. */
	dateOrder: DateOrder | null;
	/** Null when neither the log nor the file names a class, or none of several is chosen. */
	trackedClass: AircraftClass | null;
	isConfirmed(questionId: YesNoQuestionId): boolean;
}

/** Why a flight's takeoffs and landings do not count. */
export interface Exclusion {
	reason: string;
	excludesInstrument: boolean;
}

function findTrackedClass(
	{ fleet, history }: Logbook,
	answers: ImportAnswers,
): AircraftClass | null {
	if (history.aircraftClass !== null) return parseAircraftClass(history.aircraftClass);
	const isTracked = ({ label }: AircraftClass) =>
		fleet.classes.length === 1 || label === answers.aircraftClass;
	return fleet.classes.find(isTracked) ?? null;
}

export function applyAnswers(logbook: Logbook, answers: ImportAnswers): ImportContext {
	const { dateOrder } = logbook;
	return {
		logbook,
		dateOrder: dateOrder.isSettled
			? dateOrder.order
			: (dateOrder.candidates.find((order) => order === answers.dateOrder) ?? null),
		trackedClass: findTrackedClass(logbook, answers),
		isConfirmed: (questionId) => answers[questionId] === "yes",
	};
}

/** True when aircraft without a class may differ in class from the log or the rest of the file. */
export function hasDoubtfulAircraft({ fleet, history }: Logbook): boolean {
	const typeCount = fleet.unclassifiedTypeNames.length;
	return typeCount > 0 && (history.aircraftClass !== null || typeCount + fleet.classes.length > 1);
}

function isTrackedType(typeName: string, { logbook, isConfirmed }: ImportContext): boolean {
	return (
		!hasDoubtfulAircraft(logbook) ||
		isConfirmed("sameClass") ||
		isConfirmed(`aircraftType:${typeName}`)
	);
}

/**
 * Landings count per class (14 CFR 61.57(a), (b)) and instrument experience per category
 * (61.57(c)). A flight review counts in any aircraft (61.56), so it is never excluded.
 */
export function findExclusion(
	{ aircraft, activity }: FlightRow,
	context: ImportContext,
): Exclusion | null {
	const { aircraftClass, typeName, isTrainingDevice } = aircraft;
	const { trackedClass } = context;
	if (activity.isPilotMonitoring) {
		return { reason: "You were monitoring, not flying.", excludesInstrument: true };
	}
	if (!aircraftClass && !isTrackedType(typeName, context)) {
		const reason = `The ${typeName || "aircraft"} is not in the class that you track.`;
		return { reason, excludesInstrument: true };
	}
	if (aircraftClass && aircraftClass.category !== trackedClass?.category) {
		const reason = `${aircraftClass.label} is not in the category that you track.`;
		return { reason, excludesInstrument: true };
	}
	if (isTrainingDevice) {
		const reason = "Takeoffs and landings in a training device do not count.";
		return { reason, excludesInstrument: false };
	}
	if (aircraftClass && aircraftClass.label !== trackedClass?.label) {
		const reason = `${aircraftClass.label} takeoffs and landings do not count in the class that you track.`;
		return { reason, excludesInstrument: false };
	}
	return null;
}

/** True when `exclusion` removes something that the flight has. */
export function isAffectedByExclusion({ activity }: FlightRow, exclusion: Exclusion): boolean {
	return (
		hasTakeoffOrLanding(activity) ||
		(exclusion.excludesInstrument && hasInstrumentActivity(activity))
	);
}
