import { AppText } from "@/components/common/AppText";
import { selectNow } from "@/store/device/deviceSlice";
import { useAppSelector } from "@/store/hooks";
import { selectPrimaryWeather } from "@/store/weather/statusSelectors";
import { formatAge } from "@/utils/timeText";

export function LastCheckNote() {
	const now = useAppSelector(selectNow);
	const checkedAt = useAppSelector((state) => selectPrimaryWeather(state)?.metarCheckedAt ?? null);
	const isBackgroundRefreshAllowed = useAppSelector(
		(state) => state.device.isBackgroundRefreshAllowed,
	);
	const checkText =
		checkedAt === null
			? "Weather hasn't been checked yet."
			: `Weather last checked ${formatAge(checkedAt, now)}.`;
	const backgroundText = isBackgroundRefreshAllowed
		? "Your phone decides when Tiedown may check in the background, and may never if background refresh is off or it is saving power. No alert doesn't mean no change."
		: "Background App Refresh is off, so alerts come only while Tiedown is open.";
	return (
		<AppText color="muted">{`Alerts cover your primary airport. ${checkText} ${backgroundText}`}</AppText>
	);
}
