// Dictionary coding of space-separated words. Airport names shrink by almost half, and an
// interpreter decodes them several times faster than it inflates them.
import type { ProgressListener } from "./archive";

const WORD_SEPARATOR = " ";
/** Stands for the next unread word of the vocabulary's tail, which 16 bits cannot index. */
const ESCAPE_INDEX = 0xffff;
const WORDS_PER_CHUNK = 16_384;

export interface CodedWords {
	/** The most frequent words, followed by each occurrence of any other word in text order. */
	vocabulary: string;
	wordIndexes: Uint16Array;
}

export function encodeWords(text: string): CodedWords {
	const words = text.split(WORD_SEPARATOR);
	const countByWord = new Map<string, number>();
	for (const word of words) countByWord.set(word, (countByWord.get(word) ?? 0) + 1);

	const indexedWords = [...countByWord.keys()]
		.sort((first, second) => countByWord.get(second)! - countByWord.get(first)!)
		.slice(0, ESCAPE_INDEX);
	const indexByWord = new Map(indexedWords.map((word, index) => [word, index]));
	const escapedWords = words.filter((word) => !indexByWord.has(word));
	return {
		vocabulary: [...indexedWords, ...escapedWords].join(WORD_SEPARATOR),
		wordIndexes: Uint16Array.from(words, (word) => indexByWord.get(word) ?? ESCAPE_INDEX),
	};
}

/** Returns the text in consecutive chunks, awaiting `onProgress` before each. */
export async function decodeWords(
	{ vocabulary, wordIndexes }: CodedWords,
	onProgress: ProgressListener,
): Promise<string[]> {
	const vocabularyWords = vocabulary.split(WORD_SEPARATOR);
	const chunks: string[] = [];
	let nextEscapedIndex = ESCAPE_INDEX;
	for (let start = 0; start < wordIndexes.length; start += WORDS_PER_CHUNK) {
		await onProgress(start / wordIndexes.length);
		const end = Math.min(start + WORDS_PER_CHUNK, wordIndexes.length);
		const words = new Array<string>(end - start);
		for (let offset = start; offset < end; offset++) {
			const index = wordIndexes[offset]!;
			words[offset - start] = vocabularyWords[index === ESCAPE_INDEX ? nextEscapedIndex++ : index]!;
		}
		chunks.push((start > 0 ? WORD_SEPARATOR : "") + words.join(WORD_SEPARATOR));
	}
	return chunks;
}
