import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { NotificationChannel } from "@/aviation/notification";
import type { NotificationPermission } from "@/services/notifier";
import { getTimeZone } from "@/utils/intlTimeZone";
import { toCalendarDate, type Timestamp } from "@/utils/time";
import { createSelector } from "../createSelector";
import type { RootState } from "../types";

interface DeviceState {
	now: Timestamp;
	timeZoneId: string;
	uses24HourClock: boolean;
	regionCode: string | null;
	isOnline: boolean;
	notificationPermission: NotificationPermission;
	/** Channels on which the system rejected the last scheduling attempt. */
	failedChannels: NotificationChannel[];
	isBackgroundRefreshAllowed: boolean;
}

const initialState: DeviceState = {
	now: 0,
	timeZoneId: "UTC",
	uses24HourClock: true,
	regionCode: null,
	isOnline: true,
	notificationPermission: "undetermined",
	failedChannels: [],
	isBackgroundRefreshAllowed: true,
};

export const deviceSlice = createSlice({
	name: "device",
	initialState,
	reducers: {
		deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
			Object.assign(state, action.payload);
		},
	},
});

export const { deviceChanged } = deviceSlice.actions;

export const selectNow = (state: RootState) => state.device.now;
export const selectDeviceTimeZone = (state: RootState) => getTimeZone(state.device.timeZoneId);
export const selectToday = createSelector([selectNow, selectDeviceTimeZone], toCalendarDate);
