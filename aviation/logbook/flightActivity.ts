import { mergeCounts, type RowValues } from "./rowValues";

/** What a row states about one flight. Null means that the row does not say. */
export interface FlightActivity {
	/** Landings of every kind, day and night. */
	landings: number;
	nightLandings: number;
	nightFullStops: number;
	/** Night landings that the row marks neither as full stop nor as touch-and-go. */
	unconfirmedNightFullStops: number;
	/** Takeoffs of every kind, where the file has a column for their total. */
	takeoffs: number | null;
	dayTakeoffs: number | null;
	nightTakeoffs: number | null;
	approaches: number;
	holding: boolean;
	interceptTrack: boolean | null;
	isReview: boolean;
	isIpc: boolean;
	isCheckride: boolean;
	/** A checkride that may have been for an instrument rating. */
	isIpcCandidate: boolean;
	isPilotMonitoring: boolean;
}

type Counts = RowValues["counts"];

function subtractCount(count = 0, excludedCount = 0): number {
	return Math.max(0, count - excludedCount);
}

/** A total column and its parts describe the same landings, so the two are never added. */
function getLandingTotal(total = 0, fullStops = 0, touchAndGoes = 0): number {
	return Math.max(total, fullStops + touchAndGoes);
}

function countAllLandings(counts: Counts, nightLandings: number): number {
	const dayLandings = getLandingTotal(
		counts.dayLandings,
		counts.dayFullStops,
		counts.dayTouchAndGoes,
	);
	const fullStops = counts.fullStops ?? (counts.dayFullStops ?? 0) + (counts.nightFullStops ?? 0);
	return Math.max(
		dayLandings + nightLandings,
		getLandingTotal(counts.landings, fullStops, counts.touchAndGoes),
	);
}

/** Returns the most night full stops that the row's other columns allow. */
function countPossibleNightFullStops(counts: Counts, allLandings: number): number {
	return Math.min(
		subtractCount(counts.nightLandings, counts.nightTouchAndGoes),
		subtractCount(allLandings, counts.touchAndGoes),
		counts.fullStops ?? Infinity,
	);
}

function countFlownTakeoffs(count: number | undefined, monitoredCount?: number): number | null {
	return count === undefined ? null : subtractCount(count, monitoredCount);
}

/** With `hasNightFullStopColumn`, a blank cell in that column means no full stops. */
export function getFlightActivity(
	{ counts, flags }: RowValues,
	hasNightFullStopColumn: boolean,
): FlightActivity {
	const { monitoredDayLandings = 0, monitoredNightLandings = 0 } = counts;
	const { monitoredDayTakeoffs = 0, monitoredNightTakeoffs = 0 } = counts;
	const nightLandings = getLandingTotal(
		counts.nightLandings,
		counts.nightFullStops,
		counts.nightTouchAndGoes,
	);
	const landings = countAllLandings(counts, nightLandings);
	const possibleFullStops = hasNightFullStopColumn
		? 0
		: countPossibleNightFullStops(counts, landings);
	const allApproaches = mergeCounts(counts.approaches, counts.packedApproaches);
	const approaches = subtractCount(allApproaches, counts.visualApproaches);
	const { ipc = false, checkride = false, instrumentCheckride = false } = flags;
	return {
		landings: subtractCount(landings, monitoredDayLandings + monitoredNightLandings),
		nightLandings: subtractCount(nightLandings, monitoredNightLandings),
		nightFullStops: subtractCount(counts.nightFullStops, monitoredNightLandings),
		unconfirmedNightFullStops: subtractCount(possibleFullStops, monitoredNightLandings),
		takeoffs: countFlownTakeoffs(counts.takeoffs, monitoredDayTakeoffs + monitoredNightTakeoffs),
		dayTakeoffs: countFlownTakeoffs(counts.dayTakeoffs, monitoredDayTakeoffs),
		nightTakeoffs: countFlownTakeoffs(counts.nightTakeoffs, monitoredNightTakeoffs),
		approaches,
		holding: flags.holding ?? false,
		interceptTrack: flags.interceptTrack ?? null,
		isReview: flags.review ?? false,
		isIpc: ipc,
		isCheckride: checkride || instrumentCheckride,
		isIpcCandidate: !ipc && (instrumentCheckride || (checkride && approaches > 0)),
		isPilotMonitoring: flags.pilotMonitoring ?? false,
	};
}

export function hasTakeoffOrLanding(activity: FlightActivity): boolean {
	return Boolean(
		activity.landings || activity.takeoffs || activity.dayTakeoffs || activity.nightTakeoffs,
	);
}

export function hasInstrumentActivity(activity: FlightActivity): boolean {
	return Boolean(
		activity.approaches || activity.holding || activity.interceptTrack || activity.isIpc,
	);
}

export function affectsCurrency(activity: FlightActivity): boolean {
	return (
		hasTakeoffOrLanding(activity) ||
		hasInstrumentActivity(activity) ||
		activity.isReview ||
		activity.isCheckride
	);
}

/** Returns one takeoff per night landing, less those that the row shows were made by day. */
export function countImpliedNightTakeoffs(activity: FlightActivity): number {
	const allTakeoffs = activity.takeoffs ?? activity.landings;
	return Math.min(activity.nightLandings, subtractCount(allTakeoffs, activity.dayTakeoffs ?? 0));
}

/** `assumesOnePerLanding` applies only where the row states neither day nor total takeoffs. */
export function countDayTakeoffs(
	activity: FlightActivity,
	nightTakeoffs: number,
	assumesOnePerLanding: boolean,
): number {
	const allTakeoffs = activity.takeoffs ?? (assumesOnePerLanding ? activity.landings : 0);
	return activity.dayTakeoffs ?? subtractCount(allTakeoffs, nightTakeoffs);
}
