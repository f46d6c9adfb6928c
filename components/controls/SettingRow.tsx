import { AppText } from "@/components/common/AppText";
import { Touchable } from "./Touchable";

interface SettingRowProps {
	label: string;
	value: string;
	onPress(): void;
}

export function SettingRow({ label, value, onPress }: SettingRowProps) {
	return (
		<Touchable onPress={onPress}>
			<AppText>{label}</AppText>
			<AppText variant="row">{value}</AppText>
		</Touchable>
	);
}
