import * as v from "valibot";
import { formatInteger } from "@/utils/text";
import { MINIMUMS_RANGES, minimumsSchema, type MinimumsField } from "./minimums";

/** Returns NaN for text that is not a number, which the field's schema then refuses. */
function parseTypedNumber(field: MinimumsField, input: string): number {
	const text = input
		.replace(new RegExp(`${MINIMUMS_RANGES[field].unit}\\s*$`, "i"), "")
		.replace("¼", " 1/4")
		.replace("½", " 1/2")
		.replace("¾", " 3/4")
		.trim();
	// A ceiling's separator only groups thousands: "3,00" is a slip, not 3 ft.
	if (field === "ceilingFt") {
		return /^(\d+|[1-9]\d?[,.'\s]\d{3})$/.test(text) ? Number(text.replace(/\D/, "")) : NaN;
	}
	if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return Number(text.replace(",", "."));

	const [, whole = "0", numerator, denominator] = /^(?:(\d+)[\s-]*)?(\d)\/(\d)$/.exec(text) ?? [];
	const fraction = Number(numerator) / Number(denominator);
	return fraction < 1 ? Number(whole) + fraction : NaN;
}

function createInputSchema(field: MinimumsField) {
	return v.pipe(
		v.string(),
		v.transform((input) => parseTypedNumber(field, input)),
		minimumsSchema.entries[field],
	);
}

/** Validates the form's typed text and outputs `Minimums`. */
export const minimumsFormSchema = v.object({
	ceilingFt: createInputSchema("ceilingFt"),
	visSm: createInputSchema("visSm"),
	crosswindKt: createInputSchema("crosswindKt"),
	worstCategory: minimumsSchema.entries.worstCategory,
});

export type ParsedLimit = { value: number; error: null } | { value: null; error: string };

/** Reads "3,000", "2.5", "2,5" or "2 1/2". The error says what is allowed. */
export function parseLimitInput(field: MinimumsField, input: string): ParsedLimit {
	const result = v.safeParse(minimumsFormSchema.entries[field], input);
	return result.success
		? { value: result.output, error: null }
		: { value: null, error: result.issues[0].message };
}

/** The text for a form field. `parseLimitInput` reads it back unchanged. */
export function formatLimitInput(value: number): string {
	return Number.isInteger(value) ? formatInteger(value) : String(value);
}
