import { ChoicePage } from "@/components/page/ChoicePage";
import { WIND_UNIT_LABELS, toChoices } from "@/components/settings/settingChoices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings/settingsSlice";

export default function WindUnitScreen() {
	const dispatch = useAppDispatch();
	const selectedValue = useAppSelector((state) => state.settings.windUnit);
	return (
		<ChoicePage
			title="Wind Unit"
			choices={toChoices(WIND_UNIT_LABELS)}
			selectedValue={selectedValue}
			onSelect={(windUnit) => dispatch(settingsChanged({ windUnit }))}
		/>
	);
}
