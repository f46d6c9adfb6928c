import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { getOutlook } from "@/aviation/minimums/outlook";
import { formatOutlookLine } from "@/aviation/minimums/outlookText";
import { formatMinimumsLines, formatMinimumsState } from "@/aviation/minimums/statusText";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/controls/Touchable";
import type { AirportView } from "@/components/weather/useAirportView";
import { SPACING } from "@/contexts/theme";
import { useAppSelector } from "@/store/hooks";
import { MinimumsMark } from "./MinimumsMark";

export function MinimumsSection({ status, now, options }: AirportView) {
	const usesDefaults = useAppSelector((state) => state.minimums.savedAt === null);
	const { state } = status.minimumsCheck;
	const outlookLine = formatOutlookLine(getOutlook(status, now), now, options);
	return (
		<Touchable onPress={() => router.push("/minimums")}>
			<AppText>Minimums</AppText>
			<MinimumsMark
				isLarge
				state={state}
				hasHazards={status.hazards.length > 0}
				label={formatMinimumsState(state)}
			/>
			{formatMinimumsLines(status, options).map((line) => (
				<AppText key={line}>{line}</AppText>
			))}
			{outlookLine !== null && (
				<AppText style={styles.paragraph}>
					<AppText color="muted">Outlook: </AppText>
					{outlookLine}
				</AppText>
			)}
			{usesDefaults && (
				<AppText isUnderlined color="muted" style={styles.paragraph}>
					These are starting limits. Set your own.
				</AppText>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	paragraph: { marginTop: SPACING.tiny },
});
