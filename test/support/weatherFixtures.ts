import { getAirportStatus } from "@/aviation/airportStatus";
import { decodeMetarReply, decodeTafReply } from "@/aviation/weather/replies";
import { mergeMetars, mergeTaf } from "@/aviation/weather/stationWeather";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/utils/time";

/** A Thursday. */
export const NOW = Date.parse("2027-01-07T18:00:00Z");
export const STATION = "KXYZ";
export const MINIMUMS = { ceilingFt: 3000, visSm: 5, crosswindKt: 10, worstCategory: "MVFR" };

/** Observations that are within, exceed and leave unknown `MINIMUMS` on runway 09/27. */
export const WITHIN_GROUPS = "27008KT 10SM CLR 15/05 A2992";
export const EXCEEDED_GROUPS = "36015KT 10SM CLR 15/05 A2992";
export const UNKNOWN_GROUPS = "10SM CLR 15/05 A2992";

export function addMinutes(minuteCount, timestamp = NOW) {
	return timestamp + minuteCount * MINUTE_MS;
}

/** Returns "DDHHMM". */
function formatReportTime(timestamp) {
	return new Date(timestamp).toISOString().slice(8, 16).replace(/\D/g, "");
}

/** `idents` is such as "09/27"; `headingDeg` is the first end's true heading. */
export function createRunway(idents, headingDeg, overrides = {}) {
	const [lowIdent, highIdent = ""] = idents.split("/");
	return {
		ends: [
			{ ident: lowIdent, headingTrueDeg: headingDeg },
			{ ident: highIdent, headingTrueDeg: headingDeg === null ? null : (headingDeg + 180) % 360 },
		],
		lengthFt: 5000,
		kind: "paved",
		surface: "Asphalt",
		isClosed: false,
		midpoint: null,
		...overrides,
	};
}

export function createAirport(overrides = {}) {
	return {
		ident: STATION,
		code: STATION,
		station: STATION,
		name: "Example Field",
		municipality: "Example",
		region: "MO",
		country: "US",
		type: "small",
		lat: 40,
		lon: -93,
		elevationFt: 0,
		isTowered: false,
		timeZoneId: "UTC",
		runways: [createRunway("09/27", 90)],
		...overrides,
	};
}

/** A service record. `groups` is the text after the report's time. */
export function createMetarRecord(groups, { station = STATION, observedAt = NOW, ...fields } = {}) {
	return {
		icaoId: station,
		obsTime: observedAt / SECOND_MS,
		rawOb: `METAR ${station} ${formatReportTime(observedAt)}Z ${groups}`,
		...fields,
	};
}

/** A service record valid for 24 hours. `groups` is the text after the validity. */
export function createTafRecord(
	groups,
	{ station = STATION, startsAt = NOW, issuedAt = addMinutes(-40, startsAt), ...fields } = {},
) {
	const endsAt = startsAt + DAY_MS;
	const validity = [startsAt, endsAt].map((time) => formatReportTime(time).slice(0, 4)).join("/");
	return {
		icaoId: station,
		issueTime: new Date(issuedAt).toISOString(),
		validTimeFrom: startsAt / SECOND_MS,
		validTimeTo: endsAt / SECOND_MS,
		rawTAF: `TAF ${station} ${formatReportTime(issuedAt)}Z ${validity} ${groups}`,
		fcsts: [],
		...fields,
	};
}

export function createMetar(groups = WITHIN_GROUPS, { fetchedAt, ...options } = {}) {
	const record = createMetarRecord(groups, options);
	const request = { stations: [record.icaoId], now: fetchedAt ?? record.obsTime * SECOND_MS };
	return decodeMetarReply(JSON.stringify([record]), request).reports[0];
}

export function createTaf(groups, { fetchedAt, ...options } = {}) {
	const record = createTafRecord(groups, options);
	const request = { stations: [record.icaoId], now: fetchedAt ?? Date.parse(record.issueTime) };
	return decodeTafReply(JSON.stringify([record]), request).reports[0];
}

export function createStationWeather({
	station = STATION,
	metars = [],
	taf = null,
	checkedAt = NOW,
} = {}) {
	return mergeTaf(mergeMetars(undefined, station, metars, checkedAt), station, taf, checkedAt);
}

/** `metar` and `taf` are report groups. The METAR is observed at `now` unless `observedAt` is set. */
export function createAirportStatus({
	metar,
	taf,
	airport,
	minimums,
	now = NOW,
	observedAt = now,
} = {}) {
	return getAirportStatus({
		airport: createAirport(airport),
		weather: createStationWeather({
			metars: metar === undefined ? [] : [createMetar(metar, { observedAt })],
			taf: taf === undefined ? null : createTaf(taf),
			checkedAt: now,
		}),
		minimums: { ...MINIMUMS, ...minimums },
		now,
	});
}
