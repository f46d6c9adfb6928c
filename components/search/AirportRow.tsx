import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatLocation, formatShortName } from "@/aviation/airports/airportText";
import type { Airport } from "@/aviation/airports/types";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/controls/Touchable";
import { joinDetails } from "@/utils/text";

interface AirportRowProps {
	airport: Airport;
	distanceText?: string;
	accessory?: ReactNode;
	onPress(): void;
}

export function AirportRow({ airport, distanceText, accessory, onPress }: AirportRowProps) {
	return (
		<View style={styles.row}>
			<Touchable style={styles.text} onPress={onPress}>
				<AppText variant="row">{airport.code}</AppText>
				<AppText>{formatShortName(airport)}</AppText>
				<AppText color="muted">{joinDetails([distanceText, formatLocation(airport)])}</AppText>
			</Touchable>
			{accessory}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	text: { flex: 1 },
});
