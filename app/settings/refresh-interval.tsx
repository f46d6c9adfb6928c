import { ChoicePage } from "@/components/page/ChoicePage";
import { formatRefreshInterval } from "@/components/settings/settingChoices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings/settingsSlice";

const INTERVAL_CHOICES = [5, 10, 15, 20, 30, 45, 60].map((value) => ({
	value,
	label: formatRefreshInterval(value),
}));

export default function RefreshIntervalScreen() {
	const dispatch = useAppDispatch();
	const selectedValue = useAppSelector((state) => state.settings.refreshIntervalMin);
	return (
		<ChoicePage
			title="Refresh Interval"
			note="This applies while Tiedown is open. In the background, your phone decides."
			choices={INTERVAL_CHOICES}
			selectedValue={selectedValue}
			onSelect={(refreshIntervalMin) => dispatch(settingsChanged({ refreshIntervalMin }))}
		/>
	);
}
