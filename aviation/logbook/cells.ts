import { MAX_ENTRY_COUNT_VALUE } from "@/aviation/currency/logEntry";

const NUMBER_PATTERN = /^\+?\d+([.,]\d*)?(e[+-]?\d+)?$/;

// Spreadsheets write TRUE and FALSE in the language of their user.
const TRUE_WORDS = new Set(
	`true t yes y x ✓ ✔ ☑ ✅ ja oui si sí wahr vrai verdadero vero verdadeiro waar sant sann sand
	tosi prawda pravda igaz doğru истина`.split(/\s+/),
);
const FALSE_WORDS = new Set(
	`false f no n ☐ nein non nee nej falsch faux falso onwaar falskt usann falsk epätosi fałsz
	nepravda hamis yanliş yanlış ложь`.split(/\s+/),
);

/** Folds case and full-width forms; drops a spreadsheet's leading apostrophe and a final period. */
export function normalizeCell(cell: string): string {
	return cell
		.normalize("NFKC")
		.trim()
		.toLowerCase()
		.replace(/^'|[.\uFE0F]$/g, "");
}

/** Reduces a name to its lowercase letters and digits. */
export function getNameKey(name: string): string {
	return normalizeCell(name).replace(/[^a-z0-9\u00C0-\u1FFF\u3040-\uD7FF]/g, "");
}

/** A lone dash is how accounting formats, and many pilots, write "nothing". */
export function isBlankCell(cell: string): boolean {
	return /^\s*([-–—]\s*)?$/.test(cell);
}

/** Returns null unless `cell` is an integer from 0 to MAX_ENTRY_COUNT_VALUE. */
export function parseCount(cell: string): number | null {
	const text = normalizeCell(cell);
	if (!NUMBER_PATTERN.test(text)) return null;
	const count = Number(text.replace(",", "."));
	return Number.isInteger(count) && count <= MAX_ENTRY_COUNT_VALUE ? count : null;
}

/** Accepts a word for yes or no, or a count. Returns null for anything else. */
export function parseFlag(cell: string): boolean | null {
	const count = parseCount(cell);
	if (count !== null) return count > 0;
	const word = normalizeCell(cell);
	if (TRUE_WORDS.has(word)) return true;
	return FALSE_WORDS.has(word) ? false : null;
}

/** True for a duration of zero ("0.0", "0:00", "0+00") or a word for no. */
export function isZeroOrFalse(cell: string): boolean {
	return /^[0.,:+\s]+$/.test(cell) || parseFlag(cell) === false;
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, "")}…`;
}

/** Quotes a cell for a message to the pilot. */
export function quoteCell(cell: string): string {
	return `“${truncateText(cell.trim(), 40)}”`;
}
