import { capitalizeFirst } from "@/utils/text";

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
	ø: "o",
	ı: "i",
	ł: "l",
	ß: "ss",
	ð: "d",
	đ: "d",
	æ: "ae",
	œ: "oe",
	þ: "th",
	ə: "e",
};
/** V8 scans for a longer pattern with an algorithm that is three times slower on this text. */
const MAX_SCAN_PATTERN_LENGTH = 6;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʻʼ]/g;

/**
 * Splits `text` into capitalized ASCII words: "zürich o’hare" becomes ["Zurich", "Ohare"].
 * Most words of airport names are already spelled this way, so the names serve as the search index.
 */
export function toSearchTerms(text: string): string[] {
	const foldedText = text
		.normalize("NFKD")
		.toLowerCase()
		.replace(ACCENTS_AND_APOSTROPHES, "")
		.replace(/[^ -~]/g, (character) => ASCII_BY_LETTER[character] ?? " ");
	return (foldedText.match(/[a-z0-9]+/g) ?? []).map(capitalizeFirst);
}

/** The first offset from `fromOffset` on at which a word starts with `prefix`, or -1. */
export function findWordPrefix(text: string, prefix: string, fromOffset = 0): number {
	const pattern = prefix.slice(0, MAX_SCAN_PATTERN_LENGTH);
	let offset = text.indexOf(pattern, fromOffset);
	while (offset >= 0) {
		// White space and common punctuation precede "0" in ASCII.
		const isWordStart = offset === 0 || text[offset - 1]! < "0";
		if (isWordStart && text.startsWith(prefix, offset)) return offset;
		offset = text.indexOf(pattern, offset + 1);
	}
	return -1;
}
