import * as v from "valibot";
import { createSampleLog } from "@/dev/sampleLog";
import { createNightEntry } from "@/test/support/logFixtures";
import {
	changeFormType,
	createEntryFormSchema,
	getDefaultFormValues,
	toFormValues,
} from "./entryForm";
import { EMPTY_ENTRY_FIELDS } from "./logEntry";

const TODAY = "2027-01-07";
const COUNT_MESSAGE = "Enter a whole number from 0 to 999.";
const schema = createEntryFormSchema(TODAY);

function parseForm(type, overrides) {
	return v.safeParse(
		schema,
		{ ...getDefaultFormValues(type, TODAY), ...overrides },
		{ abortPipeEarly: true },
	);
}

test.each([
	["night", {}, { count: 3, takeoffs: 3 }],
	["night", { count: " 2 " }, { count: 2, takeoffs: 2 }],
	["night", { takeoffs: "0" }, { count: 3, takeoffs: 0 }],
	["night", { count: "0", takeoffs: "1" }, { takeoffs: 1 }],
	["day", { note: " Solo " }, { count: 1, takeoffs: 1, note: "Solo" }],
	["instrument", { count: "2", interceptTrack: true }, { count: 2, interceptTrack: true }],
	["instrument", { count: "", holding: true }, { holding: true }],
	["medical", { validMonths: "18" }, { validMonths: 18 }],
	["review", {}, { validMonths: 24 }],
	["refresher", { validMonths: "" }, { validMonths: 24 }],
])("accepts %s with %j", (type, overrides, expected) => {
	expect(parseForm(type, overrides).output).toEqual({
		...EMPTY_ENTRY_FIELDS,
		type,
		date: TODAY,
		...expected,
	});
});

test("ignores the fields that the type does not show", () => {
	const hiddenValues = { count: "x", takeoffs: "3", holding: true, validMonths: "0" };
	expect(parseForm("ipc", hiddenValues).output).toEqual({
		...EMPTY_ENTRY_FIELDS,
		type: "ipc",
		date: TODAY,
	});
});

test.each([
	["night", "date", "2027-01-08", "Choose today or an earlier date."],
	["ipc", "date", "2026-02-30", "Choose a date."],
	["ipc", "date", "", "Choose a date."],
	["review", "date", "0027-01-07", "Check the year."],
	["night", "count", "0", "Enter at least one landing or takeoff."],
	["night", "count", "", "Enter at least one landing or takeoff."],
	["night", "count", "-1", COUNT_MESSAGE],
	["night", "count", "2.5", COUNT_MESSAGE],
	["day", "count", "1e2", COUNT_MESSAGE],
	["day", "takeoffs", "1000", COUNT_MESSAGE],
	["instrument", "count", "0", "Enter an approach, or switch on holding or tracking."],
	["medical", "validMonths", "", "Choose how many months it is valid."],
	["medical", "validMonths", "0", "Enter a whole number from 1 to 120."],
	["review", "validMonths", "121", "Enter a whole number from 1 to 120."],
])("refuses %s with %s %j", (type, field, text, expected) => {
	expect(v.flatten(parseForm(type, { [field]: text }).issues)).toEqual({
		nested: { [field]: [expected] },
	});
});

test("reports every invalid field at once", () => {
	const { issues } = parseForm("night", { date: "2030-01-01", count: "x", note: "x".repeat(2001) });
	expect(issues.map(v.getDotPath).sort()).toEqual(["count", "date", "note"]);
});

test("editing the landings moves takeoffs that were equal to them", () => {
	const values = { ...toFormValues(createNightEntry(TODAY, 3)), count: "2" };
	expect(v.parse(schema, values)).toMatchObject({ count: 2, takeoffs: 2 });
});

test("opening and saving an entry changes nothing", () => {
	const entries = createSampleLog({ entryCount: 200, today: TODAY, seed: 1 });
	expect(entries.map((entry) => ({ ...entry, ...v.parse(schema, toFormValues(entry)) }))).toEqual(
		entries,
	);
});

test.each([
	["day", { count: "2", takeoffs: "1" }, "night", { count: "2", takeoffs: "1" }],
	["night", {}, "day", { count: "1" }],
	["night", { count: "6" }, "instrument", { count: "0" }],
	["night", { date: "2026-12-01", note: "Solo" }, "ipc", { date: "2026-12-01", note: "Solo" }],
])("a new %s entry with %j, changed to %s, has %j", (previousType, overrides, type, expected) => {
	const values = { ...getDefaultFormValues(previousType, TODAY), ...overrides };
	expect(changeFormType(values, type, undefined)).toMatchObject({ ...expected, type });
});

test("one saved day landing, changed to night, stays one landing", () => {
	const entry = { ...EMPTY_ENTRY_FIELDS, type: "day", date: TODAY, count: 1, takeoffs: 1 };
	expect(changeFormType(toFormValues(entry), "night", entry).count).toBe("1");
});
