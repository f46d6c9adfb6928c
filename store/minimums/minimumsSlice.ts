import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { DEFAULT_MINIMUMS, minimumsSchema } from "@/aviation/minimums/minimums";

export const minimumsStateSchema = v.object({
	limits: minimumsSchema,
	areAlertsOn: v.boolean(),
	/** Null until the pilot has saved their own limits. */
	savedAt: v.nullable(v.number()),
});

type MinimumsState = v.InferOutput<typeof minimumsStateSchema>;

const initialState: MinimumsState = { limits: DEFAULT_MINIMUMS, areAlertsOn: true, savedAt: null };

export const minimumsSlice = createSlice({
	name: "minimums",
	initialState,
	reducers: {
		minimumsSaved: (_state, action: PayloadAction<MinimumsState>) => action.payload,
	},
});

export const { minimumsSaved } = minimumsSlice.actions;
