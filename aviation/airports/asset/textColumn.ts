import { strFromU8 } from "fflate";
import { findWordPrefix } from "../searchTerms";
import type { Archive, ProgressListener } from "./archive";
import { FIELD_SEPARATOR, ROW_TERMINATOR, type TextColumns } from "./format";

export interface TextColumn<Fields extends string[] = string[]> {
	getFields(row: number): Fields;
	/** Every row in which a whole field equals `value`, in ascending order. */
	findRowsWithField(value: string): number[];
	/** The first row from `fromRow` on with a word that starts with `prefix`, or Infinity. */
	findRowWithPrefix(prefix: string, fromRow: number): number;
}

/** Maps each byte to one character, which is many times faster than decoding UTF-8 on Hermes. */
function toBinaryString(bytes: Uint8Array): string {
	return strFromU8(bytes, true);
}

function isFieldBoundary(character: string | undefined): boolean {
	return character === undefined || character === FIELD_SEPARATOR || character === ROW_TERMINATOR;
}

/** Binary search for the last row that starts at or before `offset`. */
function findRowAtOffset(rowOffsets: Uint32Array, offset: number): number {
	let low = 0;
	let high = rowOffsets.length - 1;
	while (high - low > 1) {
		const middle = (low + high) >> 1;
		if (rowOffsets[middle]! <= offset) low = middle;
		else high = middle;
	}
	return low;
}

/** `text` is `bytes` as a binary string. Lookups scan it natively, so they match ASCII only. */
function createTextColumn<Fields extends string[]>(
	bytes: Uint8Array,
	text: string,
	rowOffsets: Uint32Array,
): TextColumn<Fields> {
	return {
		getFields(row) {
			const line = bytes.subarray(rowOffsets[row], rowOffsets[row + 1]! - ROW_TERMINATOR.length);
			return strFromU8(line).split(FIELD_SEPARATOR) as Fields;
		},
		findRowsWithField(value) {
			if (value === "") return [];
			const rows: number[] = [];
			for (let start = text.indexOf(value); start >= 0; start = text.indexOf(value, start + 1)) {
				if (isFieldBoundary(text[start + value.length]) && isFieldBoundary(text[start - 1])) {
					rows.push(findRowAtOffset(rowOffsets, start));
				}
			}
			return rows;
		},
		findRowWithPrefix(prefix, fromRow) {
			const offset = findWordPrefix(text, prefix, rowOffsets[fromRow]!);
			return offset < 0 ? Infinity : findRowAtOffset(rowOffsets, offset);
		},
	};
}

export async function readTextColumn<Name extends keyof TextColumns>(
	archive: Archive,
	name: Name,
	onProgress: ProgressListener,
): Promise<TextColumn<TextColumns[Name]>> {
	const chunks = archive.getChunks(name);
	const textChunks: string[] = [];
	const rowOffsets = [0];
	let chunkOffset = 0;
	for (const chunk of chunks) {
		const textChunk = toBinaryString(chunk);
		let rowEnd = textChunk.indexOf(ROW_TERMINATOR);
		while (rowEnd >= 0) {
			rowOffsets.push(chunkOffset + rowEnd + 1);
			rowEnd = textChunk.indexOf(ROW_TERMINATOR, rowEnd + 1);
		}
		textChunks.push(textChunk);
		chunkOffset += chunk.length;
		await onProgress(textChunks.length / chunks.length);
	}
	return createTextColumn(archive.getBytes(name), textChunks.join(""), new Uint32Array(rowOffsets));
}
