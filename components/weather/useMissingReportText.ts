import type { AirportStatus } from "@/aviation/airportStatus";
import { formatMissingReport } from "@/aviation/airportStatusText";
import { useAppSelector } from "@/store/hooks";
import { selectWeatherFailure } from "@/store/weather/refreshSlice";

export function useMissingReportText(status: AirportStatus): string {
	const hasFailed = useAppSelector(
		(state) => selectWeatherFailure(state, [status.airport]) !== null,
	);
	return status.reportState === "unchecked" && !hasFailed
		? "Loading weather…"
		: formatMissingReport(status);
}
