import type { Sky, TafPeriod, Visibility, Wind } from "../types";
import { isServiceRecord, readNumber, type ServiceRecord } from "./fields";
import { addCloudLayer } from "./skyGroup";
import { parseWeatherCodes, type StatedConditions } from "./statedConditions";
import { createVisibility } from "./visibilityGroup";
import { createWind } from "./windGroup";

const MAX_CLOUD_BASE_FT = 99_900;
/** The service drops the layers beyond this count. */
const MAX_SERVICE_LAYER_COUNT = 3;
// The service rounds converted units its own way.
const WIND_TOLERANCE_KT = 1;
const VISIBILITY_TOLERANCE_SM = 0.02;

function isUnsaid(value: unknown): boolean {
	return value === undefined || value === null || value === "";
}

export function readChangeType(value: unknown): TafPeriod["changeType"] | null {
	if (value === "FM" || value === "BECMG" || value === "TEMPO" || value === "PROB") return value;
	return isUnsaid(value) ? "BASE" : null;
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
	const decodedSky = clouds.reduce<Sky | undefined>((sky, layer: unknown) => {
		if (!isServiceRecord(layer)) return addCloudLayer(sky, null, null);
		// `vertVis` lingers after fog clears, so it counts only with an OVX layer.
		const isObscured = layer.cover === "OVX";
		const base = isObscured ? (vertVis ?? layer.base) : layer.base;
		const baseFt = readNumber(base, 0, MAX_CLOUD_BASE_FT);
		return addCloudLayer(sky, isObscured ? "VV" : layer.cover, baseFt);
	}, undefined);
	const mayLackCeiling = clouds.length === MAX_SERVICE_LAYER_COUNT;
	return mayLackCeiling ? addCloudLayer(decodedSky, null, null) : decodedSky;
}

function hasStrongerWind({ wspd, wgst }: ServiceRecord, { speedKt, gustKt }: Wind): boolean {
	const peakKt = wgst ?? wspd;
	return typeof peakKt === "number" && peakKt > (gustKt ?? speedKt) + WIND_TOLERANCE_KT;
}

function hasLowerVisibility({ visib }: ServiceRecord, { statuteMiles }: Visibility): boolean {
	return typeof visib === "number" && visib < statuteMiles - VISIBILITY_TOLERANCE_SM;
}

function hasLowerCeiling({ clouds, vertVis }: ServiceRecord, { ceilingFt }: Sky): boolean {
	if (ceilingFt === null || !Array.isArray(clouds)) return false;
	for (let index = 0; index < clouds.length; index++) {
		const cover: unknown = clouds[index]?.cover;
		if (cover !== "BKN" && cover !== "OVC" && cover !== "OVX") continue;
		const baseFt: unknown = cover === "OVX" ? vertVis : clouds[index].base;
		if (ceilingFt === "none" || (typeof baseFt === "number" && baseFt < ceilingFt)) return true;
	}
	return false;
}

/**
 * Updates `stated` from the service's decoding of one `fcsts` entry, where that is worse and, if
 * `fillsUnsaid` is set, where `stated` has no value.
 */
export function applyServiceValues(
	stated: StatedConditions,
	record: ServiceRecord,
	fillsUnsaid: boolean,
): void {
	const { wind, visibility, sky } = stated;
	if (wind === undefined ? fillsUnsaid : wind && hasStrongerWind(record, wind)) {
		stated.wind = isUnsaid(record.wspd) ? wind : createWind(record.wdir, record.wspd, record.wgst);
	}
	if (
		visibility === undefined ? fillsUnsaid : visibility && hasLowerVisibility(record, visibility)
	) {
		stated.visibility = readVisibility(record.visib);
	}
	if (sky === undefined ? fillsUnsaid : hasLowerCeiling(record, sky)) stated.sky = readSky(record);
	if (fillsUnsaid) stated.weatherCodes ??= readWeatherCodes(record.wxString);
}
