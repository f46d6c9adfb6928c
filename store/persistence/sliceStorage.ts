import { shallowEqual } from "react-redux";
import * as v from "valibot";
import type { KeyValueStorage } from "@/services/storage";
import { splitIntoChunks } from "@/utils/arrays";

const STORAGE_FORMAT_VERSION = 1;

export type SliceState = Record<string, unknown>;

export interface SliceFormat {
	schema: v.GenericSchema<unknown, SliceState>;
	/** An array field that can outgrow Android's 2 MB row limit and is stored in chunk rows. */
	list?: { field: string; itemSchema: v.GenericSchema; chunkSize: number };
}

export type ReadProblem = "readFailed" | "damaged" | "newerFormat";

export interface SliceReadResult {
	/** The readable part; null when nothing is stored or readable. */
	state: SliceState | null;
	problem: ReadProblem | null;
}

interface Chunk {
	key: string;
	items: unknown[];
}

const versionRowSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.looseObject({ formatVersion: v.number() }),
);
const chunkRowSchema = v.pipe(v.string(), v.parseJson(), v.array(v.unknown()));

/**
 * Stores one slice as a header row plus chunk rows. Changed chunks are written under new keys
 * before the header that lists them, so an interrupted write leaves the previous state intact.
 */
export function createSliceStorage(
	storage: KeyValueStorage,
	sliceName: string,
	{ schema, list }: SliceFormat,
) {
	const headerKey = `tiedown/${sliceName}`;
	const headerSchema = v.object({ state: schema, chunkKeys: v.array(v.string()) });
	let storedChunks: Chunk[] = [];

	async function listChunkKeys(): Promise<string[]> {
		return (await storage.getAllKeys()).filter((key) => key.startsWith(`${headerKey}/`));
	}

	async function readChunk(key: string, itemSchema: v.GenericSchema) {
		const row = v.safeParse(chunkRowSchema, await storage.getItem(key));
		if (!row.success) return { key, items: [], isDamaged: true };
		const items = row.output.filter((item) => v.is(itemSchema, item));
		return { key, items, isDamaged: items.length < row.output.length };
	}

	async function readRows(): Promise<SliceReadResult> {
		const headerText = await storage.getItem(headerKey);
		if (headerText === null) {
			const hasOrphanedChunks = list !== undefined && (await listChunkKeys()).length > 0;
			return { state: null, problem: hasOrphanedChunks ? "damaged" : null };
		}
		const row = v.safeParse(versionRowSchema, headerText);
		if (row.success && row.output.formatVersion > STORAGE_FORMAT_VERSION)
			return { state: null, problem: "newerFormat" };
		const header = v.safeParse(headerSchema, row.output);
		if (!row.success || !header.success) return { state: null, problem: "damaged" };
		if (!list) return { state: header.output.state, problem: null };

		const chunks = await Promise.all(
			header.output.chunkKeys.map((key) => readChunk(key, list.itemSchema)),
		);
		storedChunks = chunks.filter((chunk) => !chunk.isDamaged);
		return {
			state: { ...header.output.state, [list.field]: chunks.flatMap((chunk) => chunk.items) },
			problem: storedChunks.length < chunks.length ? "damaged" : null,
		};
	}

	async function writeHeader(state: SliceState, chunkKeys: string[]): Promise<void> {
		await storage.setItem(
			headerKey,
			JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, state, chunkKeys }),
		);
	}

	/** Reuses the stored chunks whose items are unchanged, and gives the others unused keys. */
	function planChunks(items: unknown[], chunkSize: number, usedKeys: ReadonlySet<string>): Chunk[] {
		let keyNumber = 0;
		return splitIntoChunks(items, chunkSize).map((chunkItems, index) => {
			const storedChunk = storedChunks[index];
			if (storedChunk && shallowEqual(storedChunk.items, chunkItems)) return storedChunk;
			while (usedKeys.has(`${headerKey}/${keyNumber}`)) keyNumber++;
			return { key: `${headerKey}/${keyNumber++}`, items: chunkItems };
		});
	}

	/** Failures are ignored: the next successful write removes any row that is left. */
	async function removeRows(keys: readonly string[]): Promise<void> {
		await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
	}

	async function writeChunks(chunks: readonly Chunk[]): Promise<void> {
		try {
			for (const { key, items } of chunks) await storage.setItem(key, JSON.stringify(items));
		} catch (error) {
			await removeRows(chunks.map((chunk) => chunk.key));
			throw error;
		}
	}

	return {
		readState: (): Promise<SliceReadResult> =>
			readRows().catch(() => ({ state: null, problem: "readFailed" })),

		async writeState(state: SliceState): Promise<void> {
			if (!list) return writeHeader(state, []);
			const headerState = { ...state, [list.field]: [] };
			const previousKeys = await listChunkKeys();
			const chunks = planChunks(
				state[list.field] as unknown[],
				list.chunkSize,
				new Set(previousKeys),
			);
			const chunkKeys = chunks.map((chunk) => chunk.key);
			await writeChunks(chunks.filter((chunk) => !storedChunks.includes(chunk)));
			// A rejected header write can still reach the disk later, so both sets of chunks stay until one succeeds.
			await writeHeader(headerState, chunkKeys);
			storedChunks = chunks;
			await removeRows(previousKeys.filter((key) => !chunkKeys.includes(key)));
		},

		/** Copies every row of the slice to keys under `keyPrefix`, which no write touches. */
		async archiveRows(keyPrefix: string): Promise<void> {
			for (const key of [headerKey, ...(await listChunkKeys())]) {
				const text = await storage.getItem(key);
				if (text !== null) await storage.setItem(`${keyPrefix}/${key}`, text);
			}
		},
	};
}
