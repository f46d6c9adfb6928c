// fflate does not verify a ZIP entry's CRC, so a flipped bit would silently change a runway heading.
const WORD_BYTES = Int32Array.BYTES_PER_ELEMENT;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a over every word but the last, which holds the checksum itself. */
function computeChecksum(words: Int32Array): number {
	const { imul } = Math;
	const wordCount = words.length - 1;
	let checksum = FNV_OFFSET_BASIS;
	for (let index = 0; index < wordCount; index++) {
		checksum = imul(checksum ^ words[index]!, FNV_PRIME);
	}
	return checksum;
}

/** Pads `bytes` to whole 32-bit words and appends one more with their checksum. */
export function appendChecksum(bytes: Uint8Array): Uint8Array {
	const words = new Int32Array(Math.ceil(bytes.length / WORD_BYTES) + 1);
	const output = new Uint8Array(words.buffer);
	output.set(bytes);
	words[words.length - 1] = computeChecksum(words);
	return output;
}

export function hasValidChecksum(bytes: Uint8Array): boolean {
	if (bytes.length % WORD_BYTES !== 0) return false;
	// Copied because `bytes` can be an unaligned view of a larger buffer.
	const words = new Int32Array(new Uint8Array(bytes).buffer);
	return words[words.length - 1] === computeChecksum(words);
}
