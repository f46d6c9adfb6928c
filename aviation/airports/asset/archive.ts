import { strFromU8, Unzip, UnzipInflate, type UnzipFile } from "fflate";
import { hasValidChecksum } from "./checksum";
import { TEXT_ENTRIES, type BinaryEntryName, type EntryName, type TextEntryName } from "./format";

const SLICE_BYTES = 32 * 1024;

/** Awaited between slices of work, so that the caller can yield to the UI. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export interface Archive {
	getBytes(name: BinaryEntryName): Uint8Array<ArrayBuffer>;
	/** Binary strings, with one character per byte: Hermes builds them far faster than it decodes UTF-8. */
	getTextChunks(name: TextEntryName): string[];
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
	const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
}

function getChunks<Chunk>(chunksByName: Map<string, Chunk[]>, name: EntryName): Chunk[] {
	const chunks = chunksByName.get(name);
	if (!chunks) throw new Error(`Airport asset is damaged: entry "${name}" is missing`);
	return chunks;
}

/** Returns an array that fills as the archive is pushed to the `Unzip` stream. */
function collectChunks<Chunk>(
	entry: UnzipFile,
	convertChunk: (bytes: Uint8Array) => Chunk,
): Chunk[] {
	const chunks: Chunk[] = [];
	entry.ondata = (error, bytes) => {
		if (error) throw error;
		chunks.push(convertChunk(bytes));
	};
	entry.start();
	return chunks;
}

export async function unpackArchive(
	assetBytes: Uint8Array,
	onProgress: ProgressListener,
): Promise<Archive> {
	if (!hasValidChecksum(assetBytes)) {
		throw new Error(`Airport asset is damaged: checksum mismatch in ${assetBytes.length} bytes`);
	}

	const byteChunksByName = new Map<string, Uint8Array[]>();
	const textChunksByName = new Map<string, string[]>();
	const unzip = new Unzip((entry) => {
		if (TEXT_ENTRIES.some((name) => name === entry.name)) {
			textChunksByName.set(
				entry.name,
				collectChunks(entry, (bytes) => strFromU8(bytes, true)),
			);
		} else {
			byteChunksByName.set(
				entry.name,
				collectChunks(entry, (bytes) => bytes),
			);
		}
	});
	unzip.register(UnzipInflate);
	for (let start = 0; start < assetBytes.length; start += SLICE_BYTES) {
		await onProgress(start / assetBytes.length);
		const end = start + SLICE_BYTES;
		unzip.push(assetBytes.subarray(start, end), end >= assetBytes.length);
	}

	return {
		getBytes: (name) => concatenateChunks(getChunks(byteChunksByName, name)),
		getTextChunks: (name) => getChunks(textChunksByName, name),
	};
}
