import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Airport } from "@/aviation/airports/types";
import type { WeatherFailure } from "@/services/weatherService";
import type { Timestamp } from "@/utils/time";
import type { RootState } from "../types";

type ReportType = "metar" | "taf";
/** A "history" request fetches METARs for the past hours; a "metar" request only the latest. */
export type RequestType = ReportType | "history";

interface RefreshState {
	/** Incremented whenever everything on display should be refreshed. */
	cycleCount: number;
	cycleStartedAt: Timestamp;
	loadingStations: Record<RequestType, string[]>;
	failureByStation: Record<ReportType, Record<string, WeatherFailure>>;
}

interface WeatherRequest {
	requestType: RequestType;
	stations: string[];
}

interface RequestOutcome extends WeatherRequest {
	failedStations: string[];
	failure: WeatherFailure;
}

const initialState: RefreshState = {
	cycleCount: 0,
	cycleStartedAt: 0,
	loadingStations: { metar: [], history: [], taf: [] },
	failureByStation: { metar: {}, taf: {} },
};

export const refreshSlice = createSlice({
	name: "refresh",
	initialState,
	reducers: {
		refreshCycleStarted(state, action: PayloadAction<Timestamp>) {
			state.cycleCount++;
			state.cycleStartedAt = action.payload;
		},
		requestStarted(state, { payload: { requestType, stations } }: PayloadAction<WeatherRequest>) {
			state.loadingStations[requestType].push(...stations);
		},
		requestFinished({ loadingStations, failureByStation }, action: PayloadAction<RequestOutcome>) {
			const { requestType, stations, failedStations, failure } = action.payload;
			loadingStations[requestType] = loadingStations[requestType].filter(
				(station) => !stations.includes(station),
			);
			const failures = failureByStation[requestType === "taf" ? "taf" : "metar"];
			for (const station of stations) delete failures[station];
			for (const station of failedStations) failures[station] = failure;
		},
	},
});

export const { refreshCycleStarted, requestStarted, requestFinished } = refreshSlice.actions;

/** Returns the cause for the first of `airports` whose latest request failed. */
export function selectWeatherFailure(
	state: RootState,
	airports: readonly Airport[],
	reportType: ReportType = "metar",
): WeatherFailure | null {
	const failures = state.refresh.failureByStation[reportType];
	return airports.map(({ station }) => (station ? failures[station] : null)).find(Boolean) ?? null;
}
