import { StyleSheet, View } from "react-native";
import type { Conditions } from "@/aviation/weather/types";
import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { DetailText } from "@/components/common/DetailText";
import { Row } from "@/components/common/Row";
import { WeatherGlyph } from "@/components/graphics/WeatherGlyph";
import { TEXT_STYLES } from "@/contexts/theme";
import { useAppSelector } from "@/store/hooks";
import { scaleSize } from "@/utils/scale";
import { CategoryText } from "./CategoryText";

interface ConditionsRowProps {
	/** "Now", "15:00" or "Sat 3:00 AM". */
	timeText: string;
	conditions: Conditions;
	badge?: string | null;
	details: string;
	spokenLabel: string;
}

/** One line of a time-ordered list. The words around the clock time are set in small type. */
export function ConditionsRow({
	timeText,
	conditions,
	badge,
	details,
	spokenLabel,
}: ConditionsRowProps) {
	const hasLongTimes = useAppSelector(
		(state) => !state.device.uses24HourClock || state.settings.timeDisplay === "zulu",
	);
	const [prefix, clockTime, suffix] = timeText.split(/(\d+:\d+)/);
	return (
		<Row accessible role="group" aria-label={spokenLabel} style={styles.row}>
			<View style={hasLongTimes ? styles.longTime : styles.time}>
				{clockTime && prefix ? <AppText>{prefix}</AppText> : null}
				<AppText variant="row">
					{clockTime ?? timeText}
					<AppText variant="badge" style={styles.suffix}>
						{suffix}
					</AppText>
				</AppText>
			</View>
			<View style={styles.conditions}>
				<Row>
					<CategoryText category={conditions.category} />
					<WeatherGlyph weatherCodes={conditions.weatherCodes} />
					{badge ? <Badge label={badge} /> : null}
				</Row>
				<DetailText>{details}</DetailText>
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { alignItems: "flex-start" },
	time: { minWidth: scaleSize(76) },
	longTime: { minWidth: scaleSize(98) },
	// Android applies a nested line height to the whole line.
	suffix: { lineHeight: TEXT_STYLES.row.lineHeight },
	conditions: { flexGrow: 1, flexShrink: 1, flexBasis: scaleSize(180) },
});
