import type { UnknownAction } from "@reduxjs/toolkit";
import { saveChanges } from "../persistence/persistenceThunks";
import { slicesReplaced } from "../rootReducer";
import type { AppThunk, RootState } from "../types";
import { assertDataReadable, TransferError } from "./transferError";

/** Dispatches `action` and saves. If the save fails, puts back `previousSlices` and rejects. */
export function saveOrRollBack(
	action: UnknownAction,
	previousSlices: Partial<RootState>,
): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		assertDataReadable(getState());
		dispatch(action);
		if (await dispatch(saveChanges())) return;
		dispatch(slicesReplaced(previousSlices));
		await dispatch(saveChanges());
		throw new TransferError(
			"This couldn't be saved, so nothing was changed. Free some space and try again.",
		);
	};
}
