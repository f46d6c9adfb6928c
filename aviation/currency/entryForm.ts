import * as v from "valibot";
import { isCalendarDate, type CalendarDate } from "@/utils/calendar";
import { formatInteger } from "@/utils/text";
import { getValidMonths } from "./anchors";
import { isLandingKey } from "./items";
import {
	EMPTY_ENTRY_FIELDS,
	MAX_ENTRY_COUNT_VALUE,
	MAX_NOTE_LENGTH,
	MAX_VALID_MONTHS,
	type LogEntryDraft,
	type LogEntryType,
} from "./logEntry";
import { REQUIRED_COUNTS } from "./tasks";

export const MEDICAL_MONTH_CHOICES = [6, 12, 24, 48, 60] as const;

/** Catches a mistyped year, such as 0027. */
const MIN_ENTRY_DATE: CalendarDate = "1930-01-01";

const DEFAULT_LANDING_COUNTS: Partial<Record<LogEntryType, number>> = {
	night: REQUIRED_COUNTS.landings,
	day: 1,
};

export interface EntryFormValues {
	type: LogEntryType;
	date: string;
	count: string;
	/** Empty means "as many as `count`". */
	takeoffs: string;
	holding: boolean;
	interceptTrack: boolean;
	validMonths: string;
	note: string;
}

export interface EntryFormField {
	name: Exclude<keyof EntryFormValues, "type" | "date" | "note">;
	label: string;
	placeholder?: string;
}

const TAKEOFFS_FIELD: EntryFormField = {
	name: "takeoffs",
	label: "Takeoffs",
	placeholder: "Same as landings",
};
const ANCHOR_FIELDS: EntryFormField[] = [{ name: "validMonths", label: "Valid for (Months)" }];

/** The fields that each type shows besides the type, date and note, in order. */
export const ENTRY_FORM_FIELDS: Record<LogEntryType, readonly EntryFormField[]> = {
	night: [{ name: "count", label: "Full-Stop Landings" }, TAKEOFFS_FIELD],
	day: [{ name: "count", label: "Landings" }, TAKEOFFS_FIELD],
	instrument: [
		{ name: "count", label: "Approaches" },
		{ name: "holding", label: "Holding" },
		{ name: "interceptTrack", label: "Intercepting and Tracking" },
	],
	ipc: [],
	medical: ANCHOR_FIELDS,
	review: ANCHOR_FIELDS,
	refresher: ANCHOR_FIELDS,
};

/** Parses digits to an integer from `min` to `max`, and empty text to null. */
function createIntegerTextSchema(min: number, max: number) {
	const isInRange = (text: string) =>
		/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
	return v.pipe(
		v.string(),
		v.trim(),
		v.check(
			(text) => text === "" || isInRange(text),
			`Enter a whole number from ${min} to ${max}.`,
		),
		v.transform((text) => (text === "" ? null : Number(text))),
	);
}

const optionalCountSchema = createIntegerTextSchema(0, MAX_ENTRY_COUNT_VALUE);
const countOrZeroSchema = v.pipe(
	optionalCountSchema,
	v.transform((count) => count ?? 0),
);
const optionalMonthsSchema = createIntegerTextSchema(1, MAX_VALID_MONTHS);

const noteSchema = v.pipe(
	v.string(),
	v.trim(),
	v.maxLength(MAX_NOTE_LENGTH, `Keep the note to ${formatInteger(MAX_NOTE_LENGTH)} characters.`),
);

/** Validates and keeps only the fields that the chosen type shows. */
function createVisibleFieldsSchema(today: CalendarDate) {
	const commonFields = {
		date: v.pipe(
			v.string(),
			v.check(isCalendarDate, "Choose a date."),
			v.minValue(MIN_ENTRY_DATE, "Check the year."),
			v.maxValue(today, "Choose today or an earlier date."),
		),
		note: noteSchema,
	};
	return v.variant("type", [
		v.pipe(
			v.object({
				...commonFields,
				type: v.picklist(["night", "day"]),
				count: countOrZeroSchema,
				takeoffs: optionalCountSchema,
			}),
			v.forward(
				v.check(
					({ count, takeoffs }) => count + (takeoffs ?? 0) > 0,
					"Enter at least one landing or takeoff.",
				),
				["count"],
			),
		),
		v.pipe(
			v.object({
				...commonFields,
				type: v.literal("instrument"),
				count: countOrZeroSchema,
				holding: v.boolean(),
				interceptTrack: v.boolean(),
			}),
			v.forward(
				v.check(
					({ count, holding, interceptTrack }) => count > 0 || holding || interceptTrack,
					"Enter an approach, or switch on holding or tracking.",
				),
				["count"],
			),
		),
		v.object({ ...commonFields, type: v.literal("ipc") }),
		v.object({
			...commonFields,
			type: v.literal("medical"),
			validMonths: v.pipe(optionalMonthsSchema, v.number("Choose how many months it is valid.")),
		}),
		v.object({
			...commonFields,
			type: v.picklist(["review", "refresher"]),
			validMonths: optionalMonthsSchema,
		}),
	]);
}

function createDraft(
	fields: v.InferOutput<ReturnType<typeof createVisibleFieldsSchema>>,
): LogEntryDraft {
	const entry = { ...EMPTY_ENTRY_FIELDS, ...fields };
	return { ...entry, takeoffs: entry.takeoffs ?? entry.count, validMonths: getValidMonths(entry) };
}

/** Returns the schema that turns the form's values into a draft. Issue paths are field names. */
export function createEntryFormSchema(
	today: CalendarDate,
): v.GenericSchema<EntryFormValues, LogEntryDraft> {
	// v.any() lets the declared input type, which has every field, replace the variant's union.
	return v.pipe(v.any(), createVisibleFieldsSchema(today), v.transform(createDraft));
}

/** Returns the values for editing `entry`. Takeoffs that equal the landings keep following them. */
export function toFormValues(entry: LogEntryDraft): EntryFormValues {
	const { type, date, count, takeoffs, holding, interceptTrack, note } = entry;
	return {
		type,
		date,
		count: String(count),
		takeoffs: isLandingKey(type) && takeoffs !== count ? String(takeoffs) : "",
		holding,
		interceptTrack,
		validMonths: String(getValidMonths(entry) ?? ""),
		note,
	};
}

export function getDefaultFormValues(type: LogEntryType, date: CalendarDate): EntryFormValues {
	const count = DEFAULT_LANDING_COUNTS[type] ?? 0;
	return toFormValues({ ...EMPTY_ENTRY_FIELDS, type, date, count, takeoffs: count });
}

/**
 * Returns the form's values after its type changes. Counts that the pilot entered carry over
 * between day and night only, so that 3 landings never become 3 approaches.
 */
export function changeFormType(
	values: EntryFormValues,
	type: LogEntryType,
	editedEntry: LogEntryDraft | undefined,
): EntryFormValues {
	const { date, note, count, takeoffs } = values;
	const initialValues =
		editedEntry?.type === type ? toFormValues(editedEntry) : getDefaultFormValues(type, date);
	const hasDefaultCounts =
		!editedEntry && count === getDefaultFormValues(values.type, date).count && takeoffs === "";
	const keepsCounts = !hasDefaultCounts && isLandingKey(values.type) && isLandingKey(type);
	return { ...initialValues, date, note, ...(keepsCounts && { count, takeoffs }) };
}
