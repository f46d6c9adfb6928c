import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Airport } from "@/aviation/airports/types";
import type { WeatherFailure } from "@/services/weatherService";
import type { Timestamp } from "@/utils/time";
import type { RootState } from "../types";

export type ReportType = "metar" | "taf";
export type RequestStatus = "loading" | "succeeded" | WeatherFailure;

interface RefreshState {
	/** Incremented whenever everything on display should be refreshed. */
	cycleCount: number;
	cycleStartedAt: Timestamp;
	statusByStation: Record<ReportType, Record<string, RequestStatus>>;
}

interface RequestStatusChange {
	reportType: ReportType;
	stations: readonly string[];
	status: RequestStatus;
}

const initialState: RefreshState = {
	cycleCount: 0,
	cycleStartedAt: 0,
	statusByStation: { metar: {}, taf: {} },
};

export const refreshSlice = createSlice({
	name: "refresh",
	initialState,
	reducers: {
		refreshCycleStarted(state, action: PayloadAction<Timestamp>) {
			state.cycleCount++;
			state.cycleStartedAt = action.payload;
		},
		requestStatusChanged(state, { payload }: PayloadAction<RequestStatusChange>) {
			for (const station of payload.stations)
				state.statusByStation[payload.reportType][station] = payload.status;
		},
	},
});

export const { refreshCycleStarted, requestStatusChanged } = refreshSlice.actions;

export function selectRequestStatus(
	state: RootState,
	reportType: ReportType,
	station: string | null,
): RequestStatus | undefined {
	return station === null ? undefined : state.refresh.statusByStation[reportType][station];
}

/** Returns the cause of the first failed METAR request among `airports`. */
export function selectWeatherFailure(
	state: RootState,
	airports: readonly Airport[],
): WeatherFailure | null {
	const statuses = airports.map((airport) => selectRequestStatus(state, "metar", airport.station));
	return (
		statuses.find(
			(status) => status !== undefined && status !== "loading" && status !== "succeeded",
		) ?? null
	);
}
