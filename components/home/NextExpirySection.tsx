import { router } from "expo-router";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/controls/Touchable";
import { useAppSelector } from "@/store/hooks";
import { selectNextExpiry } from "@/store/log/currencySelectors";

export function NextExpirySection() {
	const nextExpiry = useAppSelector(selectNextExpiry);
	if (!nextExpiry) return null;
	return (
		<Touchable onPress={() => router.navigate("/currency")}>
			<AppText>{nextExpiry.label}</AppText>
			<AppText variant="row">{nextExpiry.value}</AppText>
			{nextExpiry.detail !== "" && <AppText color="muted">{nextExpiry.detail}</AppText>}
		</Touchable>
	);
}
