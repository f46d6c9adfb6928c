import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { briefingRecordsSchema } from "@/aviation/briefing/plan";
import { alertStateSchema, INITIAL_ALERT_STATE } from "@/aviation/minimums/alertState";

export const notificationsSchema = v.object({
	alerts: alertStateSchema,
	/** Identifies the primary airport and minimums that `alerts` applies to. */
	alertSettingsKey: v.nullable(v.string()),
	briefingRecords: briefingRecordsSchema,
});

type NotificationsState = v.InferOutput<typeof notificationsSchema>;

const initialState: NotificationsState = {
	alerts: INITIAL_ALERT_STATE,
	alertSettingsKey: null,
	briefingRecords: [],
};

export const notificationsSlice = createSlice({
	name: "notifications",
	initialState,
	reducers: {
		notificationsChanged(state, action: PayloadAction<Partial<NotificationsState>>) {
			Object.assign(state, action.payload);
		},
	},
});

export const { notificationsChanged } = notificationsSlice.actions;
