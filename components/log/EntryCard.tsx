import { memo } from "react";
import { describeEntry, formatEntryDate } from "@/aviation/currency/entryText";
import { ENTRY_TYPE_LABELS } from "@/aviation/currency/labels";
import type { LogEntry } from "@/aviation/currency/logEntry";
import { AppText } from "@/components/common/AppText";
import { FlatCard } from "@/components/controls/FlatCard";
import { openEntry } from "./entryRoutes";

interface EntryCardProps {
	entry: LogEntry;
}

export const EntryCard = memo(function EntryCard({ entry }: EntryCardProps) {
	return (
		<FlatCard onPress={() => openEntry(entry)}>
			<AppText>{formatEntryDate(entry.date)}</AppText>
			<AppText variant="row">{ENTRY_TYPE_LABELS[entry.type]}</AppText>
			<AppText>{describeEntry(entry)}</AppText>
			{entry.note !== "" && (
				<AppText color="muted" numberOfLines={2}>
					{entry.note}
				</AppText>
			)}
		</FlatCard>
	);
});
