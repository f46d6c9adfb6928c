import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { OutlookMark } from "@/aviation/minimums/outlook";
import type { BarExtent, TimelineSegment } from "@/aviation/weather/timeline";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Row";
import { usePalette } from "@/contexts/ThemeContext";

interface ForecastBarProps {
	segments: readonly TimelineSegment[];
	/** Where the forecast is not within the pilot's minimums. */
	marks: readonly OutlookMark[];
	endLabel: string;
}

const MARK_Y = 3;
const PREVAILING_Y = 13;
const TEMPORARY_Y = 25;

const MARK_STYLES: Record<OutlookMark["state"], { label: string; dashPattern?: string }> = {
	exceeded: { label: "Outside minimums" },
	possible: { label: "Possibly outside", dashPattern: "6 3" },
	unknown: { label: "Unknown", dashPattern: "2 4" },
};

function getLineProps({ startFraction, endFraction }: BarExtent, y: number) {
	return { x1: `${startFraction * 100}%`, x2: `${endFraction * 100}%`, y1: y, y2: y };
}

export function ForecastBar({ segments, marks, endLabel }: ForecastBarProps) {
	const palette = usePalette();
	const markStates = [...new Set(marks.map((mark) => mark.state))];
	const getMarkProps = (state: OutlookMark["state"]) => ({
		stroke: palette.foreground,
		strokeWidth: 2,
		strokeDasharray: MARK_STYLES[state].dashPattern,
	});

	return (
		<View aria-hidden>
			<Svg width="100%" height={30}>
				{marks.map((mark, index) => (
					<Line key={index} {...getLineProps(mark, MARK_Y)} {...getMarkProps(mark.state)} />
				))}
				{segments.map((segment, index) => (
					<Line
						key={index}
						{...getLineProps(segment, segment.isTemporary ? TEMPORARY_Y : PREVAILING_Y)}
						stroke={palette[segment.category ?? "faint"]}
						strokeWidth={segment.isTemporary ? 6 : 10}
						strokeDasharray={segment.isTemporary ? "5 3" : undefined}
					/>
				))}
			</Svg>
			<Row justify="space-between">
				<Row>
					{markStates.map((state) => (
						<Row key={state}>
							<Svg width={15} height={2}>
								<Line x2={15} y1={1} y2={1} {...getMarkProps(state)} />
							</Svg>
							<AppText variant="badge" color="muted">
								{MARK_STYLES[state].label}
							</AppText>
						</Row>
					))}
				</Row>
				<AppText variant="badge" color="muted">{`To ${endLabel}`}</AppText>
			</Row>
		</View>
	);
}
