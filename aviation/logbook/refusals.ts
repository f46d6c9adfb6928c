import { formatInteger } from "@/utils/text";

const MAX_LOGBOOK_MEGABYTES = 20;
export const MAX_LOGBOOK_BYTES = MAX_LOGBOOK_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;

const SPLIT_ADVICE = "Export a shorter range of dates and try again.";
const SAVE_ADVICE = "Open it in a spreadsheet, save it as “CSV UTF-8” and try again.";
const EXPORT_ADVICE = "Export your logbook as CSV and try again.";

export const FILE_TOO_LARGE_MESSAGE = `This file is over ${MAX_LOGBOOK_MEGABYTES} MB. ${SPLIT_ADVICE}`;
export const TOO_MANY_ROWS_MESSAGE = `This file has over ${formatInteger(MAX_ROW_COUNT)} rows. ${SPLIT_ADVICE}`;
export const NO_FLIGHTS_MESSAGE =
	"This logbook has no takeoffs, landings, approaches, holds or checks to import.";
export const NO_HEADER_MESSAGE =
	"This file does not look like a logbook. It needs a row of column names with “Date” and at least one such as “Landings”, “Night Landings” or “Approaches”.";

/** The whole file is refused. `message` is shown to the pilot. */
export class LogbookError extends Error {
	name = "LogbookError";
}

/** Each pattern matches the start of a file that was decoded as UTF-8. */
const UNSUPPORTED_FORMATS: readonly [RegExp, string][] = [
	[/^\s*$/, `This file is empty. ${EXPORT_ADVICE}`],
	[/^%PDF/, `This file is a PDF. ${EXPORT_ADVICE}`],
	[/^PK\x03\x04/, `This file is an Excel or Numbers workbook, or a ZIP archive. ${SAVE_ADVICE}`],
	[/^\uFFFD+\x11/, `This file is an Excel workbook. ${SAVE_ADVICE}`],
	[/^\uFFFD{0,2}\0?([^\0]\0){3}/, `This file is saved as UTF-16 text. ${SAVE_ADVICE}`],
	[/^[^]{0,15}\0/, `This file is not text. ${EXPORT_ADVICE}`],
	[/^\s*\{\s*"/, "This file is not a CSV logbook. If it is a Tiedown backup, restore it instead."],
];

/** Throws a LogbookError when `text` is too long or starts like a format other than UTF-8 CSV. */
export function assertSupportedText(text: string): void {
	if (text.length > MAX_LOGBOOK_BYTES) throw new LogbookError(FILE_TOO_LARGE_MESSAGE);
	for (const [pattern, message] of UNSUPPORTED_FORMATS) {
		if (pattern.test(text)) throw new LogbookError(message);
	}
}
