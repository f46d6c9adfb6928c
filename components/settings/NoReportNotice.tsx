import { isNotReporting } from "@/aviation/airportStatus";
import { Notice } from "@/components/common/Notice";
import { selectPrimaryAirport } from "@/store/favorites/favoritesSlice";
import { useAppSelector } from "@/store/hooks";
import { selectAirportStatus } from "@/store/weather/statusSelectors";

export function NoReportNotice() {
	const nonReportingAirport = useAppSelector((state) => {
		const airport = selectPrimaryAirport(state);
		return airport && isNotReporting(selectAirportStatus(state, airport)) ? airport : null;
	});
	if (!nonReportingAirport) return null;
	return (
		<Notice
			message={`${nonReportingAirport.code} isn't reporting weather, so you get no alerts and no observation in a briefing. For those, make a reporting airport your primary.`}
		/>
	);
}
