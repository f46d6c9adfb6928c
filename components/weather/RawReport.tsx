import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { joinDetails } from "@/utils/text";
import type { Timestamp } from "@/utils/time";
import { formatAge } from "@/utils/timeText";

interface RawReportProps {
	name: "METAR" | "TAF";
	issuedAt: Timestamp;
	now: Timestamp;
	lines: readonly string[];
}

export function RawReport({ name, issuedAt, now, lines }: RawReportProps) {
	return (
		<Section caption={joinDetails([name, formatAge(issuedAt, now)])}>
			<AppText selectable variant={name === "TAF" ? "caption" : "title"}>
				{lines.join("\n\n")}
			</AppText>
		</Section>
	);
}
