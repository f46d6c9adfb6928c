import { createRandom } from "@/dev/random";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "@/utils/time";
import {
	createMetarRecord,
	createTafRecord,
	type RecordConditions,
	type RecordPeriod,
} from "./serviceRecords";

const CLEAR_AIR = { visib: "10+", visibilityGroup: "10SM", wxString: null };

export const SKY_PRESETS = {
	VFR: { ...CLEAR_AIR, clouds: [{ cover: "SCT", base: 8000 }] },
	MVFR: {
		visib: 5,
		visibilityGroup: "5SM",
		wxString: "HZ",
		clouds: [{ cover: "BKN", base: 2500 }],
	},
	IFR: {
		visib: 1.5,
		visibilityGroup: "1 1/2SM",
		wxString: "-RA BR",
		clouds: [{ cover: "OVC", base: 800 }],
	},
	LIFR: {
		visib: 0.5,
		visibilityGroup: "1/2SM",
		wxString: "FG",
		clouds: [{ cover: "OVC", base: 200 }],
		wdir: 0,
		wspd: 0,
		wgst: null,
	},
	Gusty: { ...CLEAR_AIR, clouds: [{ cover: "BKN", base: 9000 }], wspd: 18, wgst: 31 },
} satisfies Record<string, Partial<RecordConditions>>;

export type PresetName = keyof typeof SKY_PRESETS;

const PRESET_DISTRIBUTION: PresetName[] = [
	"VFR",
	"VFR",
	"VFR",
	"VFR",
	"VFR",
	"VFR",
	"Gusty",
	"MVFR",
	"MVFR",
	"IFR",
	"LIFR",
];
/** A station's weather changes at this interval. */
const BLOCK_MS = 6 * HOUR_MS;

function hashText(text: string): number {
	return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) | 0, 0);
}

/** Like the real network: nearly every all-letter id reports, and some of the others. */
export function isSampleStation(station: string): boolean {
	return !/\d/.test(station) || hashText(station) % 8 === 0;
}

function getConditions(
	station: string,
	time: Timestamp,
	presetName?: PresetName,
): RecordConditions {
	const random = createRandom(hashText(`${station}${Math.floor(time / BLOCK_MS)}`));
	const wdir = random.nextInteger(1, 36) * 10;
	const wspd = random.nextInteger(3, 12) + (Math.floor(time / HOUR_MS) % 3);
	return {
		wdir,
		wspd,
		wgst: wspd > 12 ? wspd + 8 : null,
		...SKY_PRESETS[presetName ?? random.pickItem(PRESET_DISTRIBUTION)],
	};
}

export function createSampleMetar(station: string, observedAt: Timestamp, presetName?: PresetName) {
	const conditions = getConditions(station, observedAt, presetName);
	const getWave = (periodHours: number) =>
		Math.sin(hashText(station) + (2 * Math.PI * observedAt) / (periodHours * HOUR_MS));
	const temp = Math.round(14 + 7 * getWave(24));
	const dewp = temp - (conditions.wxString ? 1 : 11);
	return createMetarRecord(station, observedAt, {
		conditions,
		temp,
		dewp,
		altimeterHpa: 1015 + 7 * getWave(70),
		remarks: "RMK AO2",
	});
}

export function createSampleTaf(station: string, now: Timestamp, presetName?: PresetName) {
	const tafStartsAt = now - (now % BLOCK_MS);
	const createPeriod = (
		changeType: RecordPeriod["changeType"],
		startHour: number,
		endHour: number,
		preset?: PresetName,
	): RecordPeriod => {
		const startsAt = tafStartsAt + startHour * HOUR_MS;
		const conditions = getConditions(station, startsAt, preset);
		const forecastVisibility = conditions.visib === CLEAR_AIR.visib && {
			visib: "6+",
			visibilityGroup: "P6SM",
		};
		return {
			changeType,
			startsAt,
			endsAt: tafStartsAt + endHour * HOUR_MS,
			conditions: { ...conditions, ...forecastVisibility },
		};
	};
	return createTafRecord(station, tafStartsAt - 30 * MINUTE_MS, [
		createPeriod(null, 0, 6, presetName),
		createPeriod("FM", 6, 12),
		createPeriod(hashText(station) % 3 === 0 ? "PROB" : "TEMPO", 8, 11, "IFR"),
		createPeriod("FM", 12, 18),
		createPeriod("FM", 18, 24),
	]);
}
