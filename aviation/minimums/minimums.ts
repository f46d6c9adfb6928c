import * as v from "valibot";
import { FLIGHT_CATEGORIES } from "@/aviation/weather/types";
import { formatInteger } from "@/utils/text";

/** The allowed values of each numeric limit, for the schemas and the sliders. */
export const MINIMUMS_RANGES = {
	ceilingFt: { min: 0, max: 10_000, step: 1, sliderStep: 100, unit: "ft" },
	visSm: { min: 0, max: 10, step: 0.25, sliderStep: 0.25, unit: "SM" },
	crosswindKt: { min: 0, max: 40, step: 1, sliderStep: 1, unit: "kt" },
} as const;

export type MinimumsField = keyof typeof MINIMUMS_RANGES;

function createLimitSchema(field: MinimumsField) {
	const { min, max, step, unit } = MINIMUMS_RANGES[field];
	const range = `from ${min} to ${formatInteger(max)} ${unit}`;
	const message =
		step === 1 ? `Enter a whole number ${range}.` : `Enter a number ${range}, in steps of ${step}.`;
	return v.pipe(
		v.number(message),
		v.minValue(min, message),
		v.maxValue(max, message),
		v.multipleOf(step, message),
	);
}

export const minimumsSchema = v.object({
	ceilingFt: createLimitSchema("ceilingFt"),
	visSm: createLimitSchema("visSm"),
	crosswindKt: createLimitSchema("crosswindKt"),
	worstCategory: v.picklist(FLIGHT_CATEGORIES),
});

export type Minimums = v.InferOutput<typeof minimumsSchema>;

export const DEFAULT_MINIMUMS: Minimums = {
	ceilingFt: 3000,
	visSm: 5,
	crosswindKt: 10,
	worstCategory: "VFR",
};
