import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";
import type { RootState } from "./types";

/** Caches one result. The default cache never evicts primitive keys, and the clock yields one per tick. */
export const createSelector = createSelectorCreator({
	memoize: lruMemoize,
	argsMemoize: lruMemoize,
}).withTypes<RootState>();
