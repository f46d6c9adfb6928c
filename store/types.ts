import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "@/services";
import type { AirportTableCache } from "./airports/airportTableCache";
import type { Persistence } from "./persistence/persistence";
import type { slicesReducer } from "./rootReducer";

export type RootState = ReturnType<typeof slicesReducer>;

export interface ThunkContext {
	services: Services;
	airportTableCache: AirportTableCache;
	persistence: Persistence;
	/** The latest request of each type for each station, so that overlapping refreshes share it. */
	weatherRequests: Map<string, Promise<void>>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export interface StoreApi {
	dispatch: AppDispatch;
	getState(): RootState;
}
