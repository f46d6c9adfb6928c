import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { briefingScheduleSchema, DEFAULT_BRIEFING_SCHEDULE } from "@/aviation/briefing/schedule";
import { TIME_DISPLAYS } from "@/utils/displayOptions";
import { PRESSURE_UNITS, WIND_UNITS } from "@/utils/units";

/** Normalizes "n123ab " and "G-ABCD". An empty string means no tail number. */
const tailNumberSchema = v.pipe(
	v.string(),
	v.transform((text) => text.replace(/[\s\-‐-―]/g, "")),
	v.regex(/^([A-Za-z0-9]{2,7})?$/, "Use 2 to 7 letters and digits, like N123AB."),
	v.toUpperCase(),
);

export const settingsSchema = v.object({
	disclaimerAcceptedAt: v.nullable(v.number()),
	tailNumber: tailNumberSchema,
	windUnit: v.picklist(WIND_UNITS),
	/** Null follows the device's region. */
	pressureUnit: v.nullable(v.picklist(PRESSURE_UNITS)),
	timeDisplay: v.picklist(TIME_DISPLAYS),
	refreshIntervalMin: v.pipe(v.number(), v.integer(), v.minValue(5), v.maxValue(60)),
	isInverted: v.boolean(),
	briefing: briefingScheduleSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const initialState: Settings = {
	disclaimerAcceptedAt: null,
	tailNumber: "",
	windUnit: "kt",
	pressureUnit: null,
	timeDisplay: "local",
	refreshIntervalMin: 15,
	isInverted: false,
	briefing: DEFAULT_BRIEFING_SCHEDULE,
};

export const settingsSlice = createSlice({
	name: "settings",
	initialState,
	reducers: {
		settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
			Object.assign(state, action.payload);
		},
	},
});

export const { settingsChanged } = settingsSlice.actions;
