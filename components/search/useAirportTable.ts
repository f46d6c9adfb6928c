import { useCallback, useEffect } from "react";
import { loadAirportTable } from "@/store/airports/airportThunks";
import { useAppDispatch } from "@/store/hooks";
import { useAsyncResult } from "@/utils/useAsyncResult";

export function useAirportTable() {
	const dispatch = useAppDispatch();
	const { result, runLoad } = useAsyncResult(
		useCallback(() => dispatch(loadAirportTable()), [dispatch]),
	);
	useEffect(() => void runLoad(), [runLoad]);
	return {
		table: result.status === "loaded" ? result.value : null,
		hasFailed: result.status === "failed",
		retryLoad: runLoad,
	};
}
