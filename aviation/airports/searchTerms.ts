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
	let offset = text.indexOf(prefix, fromOffset);
	// White space and common punctuation precede "0" in ASCII.
	while (offset > 0 && text[offset - 1]! >= "0") offset = text.indexOf(prefix, offset + 1);
	return offset;
}
