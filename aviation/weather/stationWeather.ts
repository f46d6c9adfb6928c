import { HOUR_MS, type Timestamp } from "@/utils/time";
import { splitGroups } from "./decode/fields";
import { isInFuture } from "./freshness";
import type { Metar, StationWeather, Taf } from "./types";

/** Covers the trend's 3.5 hours before an observation that is itself up to 1.5 hours old. */
export const METAR_HISTORY_HOURS = 5;

const STORED_HISTORY_MS = 6 * HOUR_MS;
/** Enough for the altimeter trend at a station that reports every five minutes. */
const MAX_STORED_METAR_COUNT = 48;

function createStationWeather(station: string): StationWeather {
	return { station, metars: [], taf: null, metarCheckedAt: null, tafCheckedAt: null };
}

/** 0 for an original, 1 for AMD, 2 for COR or CCA, 3 for CCB, and so on. */
function getRevision({ raw }: Metar | Taf): number {
	const revisions = splitGroups(raw).map((group) => {
		if (/^CC[A-Z]$/.test(group)) return 2 + group.charCodeAt(2) - "A".charCodeAt(0);
		return ["AMD", "COR"].indexOf(group) + 1;
	});
	return Math.max(0, ...revisions);
}

/** Chooses between reports of the same time: the higher revision, then the later fetch. */
function pickLatestVersion<Report extends Metar | Taf>(stored: Report, incoming: Report): Report {
	const revisionGain =
		stored.raw === incoming.raw ? 0 : getRevision(incoming) - getRevision(stored);
	if (revisionGain !== 0) return revisionGain > 0 ? incoming : stored;
	return isLateReply(stored.fetchedAt, incoming.fetchedAt) ? stored : incoming;
}

/** A stored time far ahead of `checkedAt` indicates a clock change, not a late reply. */
function isLateReply(storedAt: Timestamp | null, checkedAt: Timestamp): boolean {
	return storedAt !== null && storedAt > checkedAt && !isInFuture(storedAt, checkedAt);
}

function combineMetars(stored: readonly Metar[], incoming: readonly Metar[], now: Timestamp) {
	const metarsByTime = new Map<Timestamp, Metar>();
	// A reply lists its newest record first, so reversing lets that one win a tie.
	for (const metar of [...stored, ...[...incoming].reverse()]) {
		const sameTime = metarsByTime.get(metar.observedAt);
		metarsByTime.set(metar.observedAt, sameTime ? pickLatestVersion(sameTime, metar) : metar);
	}
	// After the clock is set back, future observations yield to the first plausible one.
	const isPlausible = (metar: Metar) => !isInFuture(metar.observedAt, now);
	const all = [...metarsByTime.values()];
	const metars = incoming.some(isPlausible) ? all.filter(isPlausible) : all;

	metars.sort((first, second) => second.observedAt - first.observedAt);
	const oldestKeptAt = (metars[0]?.observedAt ?? now) - STORED_HISTORY_MS;
	return metars
		.filter((metar) => metar.observedAt >= oldestKeptAt)
		.slice(0, MAX_STORED_METAR_COUNT);
}

function pickLatestTaf(stored: Taf | null, incoming: Taf, now: Timestamp): Taf {
	if (stored === null || isInFuture(stored.issuedAt, now)) return incoming;
	if (stored.issuedAt === incoming.issuedAt) return pickLatestVersion(stored, incoming);
	return incoming.issuedAt > stored.issuedAt ? incoming : stored;
}

/**
 * Records a successful METAR request. Observations of other stations are ignored.
 * `checkedAt` is the time at which the reply arrived.
 */
export function mergeMetars(
	previous: StationWeather | undefined,
	station: string,
	metars: readonly Metar[],
	checkedAt: Timestamp,
): StationWeather {
	const weather = previous ?? createStationWeather(station);
	const incoming = metars.filter((metar) => metar.station === station);
	const isLate = isLateReply(weather.metarCheckedAt, checkedAt);
	return {
		...weather,
		metars: combineMetars(weather.metars, incoming, checkedAt),
		metarCheckedAt: isLate ? weather.metarCheckedAt : checkedAt,
	};
}

/** Records a successful TAF request. A null `taf` means that the service has none. */
export function mergeTaf(
	previous: StationWeather | undefined,
	station: string,
	taf: Taf | null,
	checkedAt: Timestamp,
): StationWeather {
	const weather = previous ?? createStationWeather(station);
	if (taf !== null && taf.station !== station) return weather;
	const latestTaf = taf && pickLatestTaf(weather.taf, taf, checkedAt);
	if (isLateReply(weather.tafCheckedAt, checkedAt)) {
		return { ...weather, taf: latestTaf ?? weather.taf };
	}
	return { ...weather, taf: latestTaf, tafCheckedAt: checkedAt };
}

/** Combines two devices' weather. When their stations differ, `incoming` replaces `stored`. */
export function mergeStationWeather(
	stored: StationWeather | undefined,
	incoming: StationWeather,
	now: Timestamp,
): StationWeather {
	if (stored?.station !== incoming.station) return incoming;
	const rankCheck = (checkedAt: Timestamp | null) => {
		if (checkedAt === null) return -1;
		return isInFuture(checkedAt, now) ? 0 : checkedAt;
	};
	const orderByCheck = (key: "metarCheckedAt" | "tafCheckedAt") =>
		rankCheck(stored[key]) > rankCheck(incoming[key])
			? { earlier: incoming, later: stored }
			: { earlier: stored, later: incoming };

	const { earlier, later } = orderByCheck("tafCheckedAt");
	return {
		station: incoming.station,
		metars: combineMetars([], [...incoming.metars, ...stored.metars], now),
		metarCheckedAt: orderByCheck("metarCheckedAt").later.metarCheckedAt,
		taf: later.taf && pickLatestTaf(earlier.taf, later.taf, now),
		tafCheckedAt: later.tafCheckedAt,
	};
}
