import { describeEntry, formatEntryDate } from "@/aviation/currency/entryText";
import { ENTRY_TYPE_LABELS } from "@/aviation/currency/labels";
import type { ImportPlan } from "@/aviation/logbook";
import { AppText } from "@/components/common/AppText";
import { DetailText } from "@/components/common/DetailText";
import { Section } from "@/components/common/Section";
import { joinDetails } from "@/utils/text";
import { formatDateRange, formatImportTotals } from "./transferText";

interface ImportFindingsProps {
	plan: ImportPlan;
}

export function ImportFindings({
	plan: { found, aircraftClass, chosenDateOrder },
}: ImportFindingsProps) {
	const { firstDate, newestEntry } = found;
	return (
		<>
			{firstDate && newestEntry && (
				<>
					<Section caption="Found">
						<AppText variant="title">{formatDateRange(firstDate, newestEntry.date)}</AppText>
						<DetailText color="muted">{formatImportTotals(found)}</DetailText>
					</Section>
					<Section caption="Newest Flight">
						<AppText variant="title">{formatEntryDate(newestEntry.date)}</AppText>
						<DetailText color="muted" numberOfLines={3}>
							{joinDetails([
								ENTRY_TYPE_LABELS[newestEntry.type],
								describeEntry(newestEntry),
								newestEntry.note,
							])}
						</DetailText>
						{chosenDateOrder && (
							<AppText>If that date is wrong, go back and choose the other date order.</AppText>
						)}
					</Section>
				</>
			)}
			{aircraftClass && (
				<Section caption="Class That Your Log Tracks">
					<AppText variant="title">{aircraftClass}</AppText>
					<AppText color="muted">
						Every landing in your log counts toward it. To track another class, first undo your
						imports.
					</AppText>
				</Section>
			)}
		</>
	);
}
