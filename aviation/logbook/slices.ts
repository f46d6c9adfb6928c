import type { ProgressCallback } from "./types";

const ITEMS_PER_SLICE = 2000;

type StageRunner = <Item>(items: readonly Item[], visit: (item: Item) => void) => Promise<void>;

/** Returns a `forEach` that awaits `onProgress` between slices. Call it `stageCount` times. */
export function createStageRunner(stageCount: number, onProgress?: ProgressCallback): StageRunner {
	let stageIndex = 0;
	return async (items, visit) => {
		for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_SLICE) {
			await onProgress?.((stageIndex + startIndex / items.length) / stageCount);
			items.slice(startIndex, startIndex + ITEMS_PER_SLICE).forEach(visit);
		}
		if (++stageIndex === stageCount) await onProgress?.(1);
	};
}
