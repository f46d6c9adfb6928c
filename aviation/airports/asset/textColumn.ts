import { strFromU8, strToU8 } from "fflate";
import { findWordPrefix } from "../searchTerms";
import type { ProgressListener } from "./archive";
import { FIELD_SEPARATOR, ROW_TERMINATOR } from "./format";

export interface TextColumn<Fields extends string[] = string[]> {
	getFields(row: number): Fields;
	/** Every row in which a whole field equals `value`, in ascending order. */
	findRowsWithField(value: string): number[];
	/** The first row from `fromRow` on with a word that starts with `prefix`, or Infinity. */
	findRowWithPrefix(prefix: string, fromRow: number): number;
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

function createTextColumn<Fields extends string[]>(
	text: string,
	rowOffsets: Uint32Array,
): TextColumn<Fields> {
	return {
		getFields(row) {
			const lineBytes = strToU8(text.slice(rowOffsets[row], rowOffsets[row + 1]), true);
			return strFromU8(lineBytes)
				.split(FIELD_SEPARATOR)
				.map((field) => field.trim()) as Fields;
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

/**
 * `chunks` are binary strings, with one character per UTF-8 byte. Lookups scan them natively and
 * therefore match ASCII only; a row is decoded when it is read.
 */
export async function indexTextColumn<Fields extends string[]>(
	chunks: readonly string[],
	onProgress: ProgressListener,
): Promise<TextColumn<Fields>> {
	const rowOffsets = [0];
	let chunkOffset = 0;
	for (const [chunkIndex, chunk] of chunks.entries()) {
		let rowEnd = chunk.indexOf(ROW_TERMINATOR);
		while (rowEnd >= 0) {
			rowOffsets.push(chunkOffset + rowEnd + 1);
			rowEnd = chunk.indexOf(ROW_TERMINATOR, rowEnd + 1);
		}
		chunkOffset += chunk.length;
		await onProgress((chunkIndex + 1) / chunks.length);
	}
	return createTextColumn(chunks.join(""), new Uint32Array(rowOffsets));
}
