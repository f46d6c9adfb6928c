import { SECOND_MS, type Timestamp } from "@/utils/time";
import { HPA_PER_INHG } from "@/utils/units";

/** Conditions under the service's field names, plus the raw form of `visib`. */
export interface RecordConditions {
	wdir: number | "VRB";
	wspd: number;
	wgst: number | null;
	visib: number | string;
	visibilityGroup: string;
	wxString: string | null;
	clouds: { cover: string; base: number }[];
}

export interface RecordObservation {
	conditions: RecordConditions;
	temp: number;
	dewp: number;
	altimeterHpa: number;
	/** Reports a Q group instead of an A group. */
	isMetric?: boolean;
	remarks: string;
}

export interface RecordPeriod {
	changeType: "FM" | "BECMG" | "TEMPO" | "PROB" | null;
	startsAt: Timestamp;
	endsAt: Timestamp;
	transitionEndsAt?: Timestamp;
	conditions: RecordConditions;
}

const PROBABILITY_PERCENT = 30;
const UNUSED_PERIOD_FIELDS = {
	wshearHgt: null,
	wshearDir: null,
	wshearSpd: null,
	altim: null,
	vertVis: null,
	notDecoded: null,
	icgTurb: [],
	temp: [],
};

function padNumber(value: number, length: number): string {
	return String(value).padStart(length, "0");
}

/** Returns the first `length` digits of "DDHHMM". */
function formatReportTime(timestamp: Timestamp, length = 6): string {
	return new Date(timestamp)
		.toISOString()
		.replace(/\D/g, "")
		.slice(6, 6 + length);
}

function formatTemperature(celsius: number): string {
	return `${celsius < 0 ? "M" : ""}${padNumber(Math.abs(celsius), 2)}`;
}

function encodeConditions({ visibilityGroup, ...fields }: RecordConditions) {
	const { wdir, wspd, wgst, wxString, clouds } = fields;
	const groups = [
		`${wdir === "VRB" ? wdir : padNumber(wdir, 3)}${padNumber(wspd, 2)}${wgst ? `G${padNumber(wgst, 2)}` : ""}KT`,
		visibilityGroup,
		wxString,
		clouds.map(({ cover, base }) => cover + padNumber(base / 100, 3)).join(" ") || "SKC",
	];
	return { text: groups.filter(Boolean).join(" "), fields };
}

/** `groups` is the report's text after its time group. */
export function createRawMetarRecord(station: string, observedAt: Timestamp, groups: string) {
	const isoTime = new Date(observedAt).toISOString();
	return {
		icaoId: station,
		receiptTime: isoTime,
		reportTime: isoTime,
		obsTime: Math.floor(observedAt / SECOND_MS),
		metarType: "METAR",
		rawOb: `METAR ${station} ${formatReportTime(observedAt)}Z ${groups}`.trim(),
	};
}

export function createMetarRecord(
	station: string,
	observedAt: Timestamp,
	observation: RecordObservation,
) {
	const { temp, dewp, altimeterHpa, isMetric, remarks } = observation;
	const { text, fields } = encodeConditions(observation.conditions);
	const pressure = isMetric
		? `Q${padNumber(Math.round(altimeterHpa), 4)}`
		: `A${Math.round((altimeterHpa / HPA_PER_INHG) * 100)}`;
	const groups = `${text} ${formatTemperature(temp)}/${formatTemperature(dewp)} ${pressure} ${remarks}`;
	return {
		...createRawMetarRecord(station, observedAt, groups),
		...fields,
		temp,
		dewp,
		altim: Number(altimeterHpa.toFixed(1)),
		cover: fields.clouds.at(-1)?.cover ?? "SKC",
	};
}

function encodePeriod({
	changeType,
	startsAt,
	endsAt,
	transitionEndsAt,
	conditions,
}: RecordPeriod) {
	const span = `${formatReportTime(startsAt, 4)}/${formatReportTime(transitionEndsAt ?? endsAt, 4)}`;
	const headings = {
		FM: `FM${formatReportTime(startsAt)}`,
		BECMG: `BECMG ${span}`,
		TEMPO: `TEMPO ${span}`,
		PROB: `PROB${PROBABILITY_PERCENT} ${span}`,
	};
	const { text, fields } = encodeConditions(conditions);
	return {
		text: `${changeType ? headings[changeType] : span} ${text}`,
		fields: {
			timeFrom: startsAt / SECOND_MS,
			timeTo: endsAt / SECOND_MS,
			timeBec: transitionEndsAt ? transitionEndsAt / SECOND_MS : null,
			fcstChange: changeType,
			probability: changeType === "PROB" ? PROBABILITY_PERCENT : null,
			...fields,
			...UNUSED_PERIOD_FIELDS,
		},
	};
}

export function createTafRecord(
	station: string,
	issuedAt: Timestamp,
	periods: readonly RecordPeriod[],
) {
	const startsAt = Math.min(...periods.map((period) => period.startsAt));
	const endsAt = Math.max(...periods.map((period) => period.endsAt));
	// The first period's heading is the validity of the whole TAF.
	const texts = periods.map(
		(period) => encodePeriod(period.changeType ? period : { ...period, endsAt }).text,
	);
	const isoTime = new Date(issuedAt).toISOString();
	return {
		icaoId: station,
		dbPopTime: isoTime,
		bulletinTime: isoTime,
		issueTime: isoTime,
		validTimeFrom: startsAt / SECOND_MS,
		validTimeTo: endsAt / SECOND_MS,
		rawTAF: `TAF ${station} ${formatReportTime(issuedAt)}Z ${texts.join(" ")}`,
		fcsts: periods.map((period) => encodePeriod(period).fields),
	};
}
