import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { positionSchema } from "@/aviation/airports/types";

const MAX_LIST_COUNT = 8;

const stationListSchema = v.object({
	/** Identifies the one-degree cell and the radius around it. */
	areaKey: v.string(),
	fetchedAt: v.number(),
	stations: v.array(v.object({ id: v.string(), ...positionSchema.entries })),
});

export const stationListsSchema = v.object({ lists: v.array(stationListSchema) });

const initialState: v.InferOutput<typeof stationListsSchema> = { lists: [] };

export const stationListsSlice = createSlice({
	name: "stationLists",
	initialState,
	reducers: {
		stationListFetched(state, { payload }: PayloadAction<v.InferOutput<typeof stationListSchema>>) {
			const otherLists = state.lists.filter((list) => list.areaKey !== payload.areaKey);
			state.lists = [payload, ...otherLists].slice(0, MAX_LIST_COUNT);
		},
	},
});

export const { stationListFetched } = stationListsSlice.actions;
