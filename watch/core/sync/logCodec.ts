import * as v from "valibot";
import { logEntrySchema, type LogEntryDraft } from "@/aviation/currency/logEntry";
import { DAY_MS, toCalendarDate, UTC_TIME_ZONE } from "@/utils/time";
import { parseJson } from "./parseJson";

const MAX_EPOCH_DAY = Date.parse("9999-12-31") / DAY_MS;

/** Entries that differ only in their date. Ids and notes stay on the phone. */
const entryGroupSchema = v.object({
	content: v.omit(logEntrySchema, ["id", "date", "note", "createdAt"]),
	/** One per entry, in days since 1970-01-01. */
	epochDays: v.array(
		v.custom<number>((day) => Number.isInteger(day) && Math.abs(Number(day)) <= MAX_EPOCH_DAY),
	),
});

type EntryGroup = v.InferOutput<typeof entryGroupSchema>;

/** Takes about 6 bytes an entry, because a log repeats the same few contents. */
export function encodeLog(entries: readonly LogEntryDraft[]): string {
	const groupsByContent = new Map<string, EntryGroup>();
	for (const { date, type, count, takeoffs, holding, interceptTrack, validMonths } of entries) {
		const key = `${type} ${count} ${takeoffs} ${holding} ${interceptTrack} ${validMonths}`;
		let group = groupsByContent.get(key);
		if (!group) {
			const content = { type, count, takeoffs, holding, interceptTrack, validMonths };
			group = { content, epochDays: [] };
			groupsByContent.set(key, group);
		}
		group.epochDays.push(Date.parse(date) / DAY_MS);
	}
	return JSON.stringify([...groupsByContent.values()]);
}

/** Returns null for damaged text. The entries' order is not preserved. */
export function decodeLog(encodedLog: string): LogEntryDraft[] | null {
	const groups = parseJson(v.array(entryGroupSchema), encodedLog);
	if (groups === null) return null;
	return groups.flatMap(({ content, epochDays }) =>
		epochDays.map((day) => ({
			...content,
			date: toCalendarDate(day * DAY_MS, UTC_TIME_ZONE),
			note: "",
		})),
	);
}
