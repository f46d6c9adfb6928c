import { splitIntoChunks } from "@/utils/arrays";
import type { ProgressCallback } from "./types";

const ITEMS_PER_CHUNK = 250;

type StageRunner = <Item>(items: readonly Item[], visit: (item: Item) => void) => Promise<void>;

/** Passes `items` to `visitChunk` a few at a time, and awaits `onProgress` before each call. */
export async function visitChunks<Item>(
	items: readonly Item[],
	onProgress: ProgressCallback | undefined,
	visitChunk: (chunk: Item[]) => void,
): Promise<void> {
	const chunks = splitIntoChunks(items, ITEMS_PER_CHUNK);
	for (const [index, chunk] of chunks.entries()) {
		await onProgress?.(index / chunks.length);
		visitChunk(chunk);
	}
}

/** Returns a `forEach` that awaits `onProgress` between slices. Call it `stageCount` times. */
export function createStageRunner(stageCount: number, onProgress?: ProgressCallback): StageRunner {
	let stageIndex = 0;
	const onStageProgress = (fraction: number) => onProgress?.((stageIndex + fraction) / stageCount);
	return async (items, visit) => {
		await visitChunks(items, onStageProgress, (chunk) => chunk.forEach(visit));
		if (++stageIndex === stageCount) await onProgress?.(1);
	};
}
