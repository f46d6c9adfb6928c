import { Unzip, UnzipInflate } from "fflate";
import { hasValidChecksum } from "./checksum";
import type { EntryName } from "./format";

const SLICE_BYTES = 32 * 1024;

/** Awaited between slices of work, so that the caller can yield to the UI. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export interface Archive {
	/** The entry's content, in chunks that are each small enough for one slice of work. */
	getChunks(name: EntryName): Uint8Array[];
	getBytes(name: EntryName): Uint8Array<ArrayBuffer>;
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

export async function unpackArchive(
	assetBytes: Uint8Array,
	onProgress: ProgressListener,
): Promise<Archive> {
	if (!hasValidChecksum(assetBytes)) {
		throw new Error(`Airport asset is damaged: checksum mismatch in ${assetBytes.length} bytes`);
	}

	const chunksByName = new Map<string, Uint8Array[]>();
	const unzip = new Unzip((entry) => {
		const chunks: Uint8Array[] = [];
		chunksByName.set(entry.name, chunks);
		entry.ondata = (error, chunk) => {
			if (error) throw error;
			chunks.push(chunk);
		};
		entry.start();
	});
	unzip.register(UnzipInflate);
	for (let start = 0; start < assetBytes.length; start += SLICE_BYTES) {
		await onProgress(start / assetBytes.length);
		const end = start + SLICE_BYTES;
		unzip.push(assetBytes.subarray(start, end), end >= assetBytes.length);
	}

	const getChunks = (name: EntryName) => {
		const chunks = chunksByName.get(name);
		if (!chunks) throw new Error(`Airport asset is damaged: entry "${name}" is missing`);
		return chunks;
	};
	return { getChunks, getBytes: (name) => concatenateChunks(getChunks(name)) };
}
