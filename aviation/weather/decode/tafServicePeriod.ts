import type { Sky, TafPeriod, Visibility, Wind } from "../types";
import { isServiceRecord, readEpochSeconds, readNumber, type ServiceRecord } from "./fields";
import { addCloudLayer } from "./skyGroup";
import { parseWeatherCodes, type StatedConditions } from "./statedConditions";
import type { PeriodDraft } from "./tafPeriods";
import { createVisibility } from "./visibilityGroup";
import { createWind } from "./windGroup";

const MAX_CLOUD_BASE_FT = 99_900;

function isUnsaid(value: unknown): boolean {
	return value === undefined || value === null || value === "";
}

function readChangeType(value: unknown): TafPeriod["changeType"] | null {
	if (isUnsaid(value)) return "BASE";
	return value === "FM" || value === "BECMG" || value === "TEMPO" || value === "PROB"
		? value
		: null;
}

function readWind({ wdir, wspd, wgst }: ServiceRecord): Wind | null | undefined {
	return isUnsaid(wspd) ? undefined : createWind(wdir, wspd, wgst);
}

function readWeatherCodes(value: unknown): string[] | undefined {
	return typeof value === "string" && value !== "" ? parseWeatherCodes(value) : undefined;
}

function readVisibility(value: unknown): Visibility | null | undefined {
	if (isUnsaid(value)) return undefined;
	const match = typeof value === "string" ? /^([\d.]+)(\+)?$/.exec(value) : null;
	const statuteMiles = readNumber(match ? Number(match[1]) : value, 0, 100);
	return statuteMiles === null ? null : createVisibility(statuteMiles, match?.[2] && "P");
}

function readSky({ clouds, vertVis }: ServiceRecord): Sky | undefined {
	if (!Array.isArray(clouds)) return undefined;
	return clouds.reduce<Sky | undefined>((sky, layer: unknown) => {
		if (!isServiceRecord(layer)) return addCloudLayer(sky, null, null);
		// `vertVis` lingers after fog clears, so it counts only with an OVX layer.
		const isObscured = layer.cover === "OVX";
		const base = isObscured ? (vertVis ?? layer.base) : layer.base;
		const baseFt = readNumber(base, 0, MAX_CLOUD_BASE_FT);
		return addCloudLayer(sky, isObscured ? "VV" : layer.cover, baseFt);
	}, undefined);
}

/** Fills what `stated` leaves unsaid from the service's own decoding of one `fcsts` entry. */
export function fillFromService(stated: StatedConditions, record: ServiceRecord): StatedConditions {
	// A default is evaluated only for an unsaid value, so most fields are never decoded twice.
	const {
		wind = readWind(record),
		visibility = readVisibility(record.visib),
		sky = readSky(record),
		weatherCodes = readWeatherCodes(record.wxString),
	} = stated;
	return { wind, visibility, sky, weatherCodes };
}

/** Reads the type and times of one `fcsts` entry. Returns null when they are unreadable. */
export function readServiceTiming(record: ServiceRecord): PeriodDraft | null {
	const changeType = readChangeType(record.fcstChange);
	const startsAt = readEpochSeconds(record.timeFrom);
	const endsAt = readEpochSeconds(record.timeTo);
	if (changeType === null || startsAt === null || endsAt === null) return null;
	return {
		changeType,
		startsAt,
		endsAt,
		transitionEndsAt: changeType === "BECMG" ? readEpochSeconds(record.timeBec) : null,
		probabilityPercent: readNumber(record.probability, 1, 100),
		stated: {},
	};
}
