import { ChoicePage } from "@/components/page/ChoicePage";
import { PRESSURE_UNIT_LABELS, toChoices } from "@/components/settings/settingChoices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectPressureUnit } from "@/store/settings/displaySelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

export default function PressureUnitScreen() {
	const dispatch = useAppDispatch();
	const selectedValue = useAppSelector(selectPressureUnit);
	return (
		<ChoicePage
			title="Pressure Unit"
			choices={toChoices(PRESSURE_UNIT_LABELS)}
			selectedValue={selectedValue}
			onSelect={(pressureUnit) => dispatch(settingsChanged({ pressureUnit }))}
		/>
	);
}
