import { ChoicePage } from "@/components/page/ChoicePage";
import { TIME_DISPLAY_LABELS, toChoices } from "@/components/settings/settingChoices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings/settingsSlice";

export default function TimesScreen() {
	const dispatch = useAppDispatch();
	const selectedValue = useAppSelector((state) => state.settings.timeDisplay);
	return (
		<ChoicePage
			title="Times"
			choices={toChoices(TIME_DISPLAY_LABELS)}
			selectedValue={selectedValue}
			onSelect={(timeDisplay) => dispatch(settingsChanged({ timeDisplay }))}
		/>
	);
}
