import { router } from "expo-router";
import { AppText } from "@/components/common/AppText";
import { StatusMessage } from "@/components/common/StatusMessage";
import { SwipeToDelete } from "@/components/controls/SwipeToDelete";
import { TextButton } from "@/components/controls/TextButton";
import { EntryCard } from "@/components/log/EntryCard";
import { openNewEntry } from "@/components/log/entryRoutes";
import { useDeleteEntry } from "@/components/log/useDeleteEntry";
import { ListPage } from "@/components/page/ListPage";
import { useAppSelector } from "@/store/hooks";
import { selectEntriesNewestFirst } from "@/store/log/currencySelectors";
import { formatCount } from "@/utils/text";

export default function LogScreen() {
	const entries = useAppSelector(selectEntriesNewestFirst);
	const deleteEntry = useDeleteEntry();
	return (
		<ListPage
			title="Log"
			rightAction={{ icon: "add", label: "Add entry", onPress: () => openNewEntry() }}
			items={entries}
			getKey={(entry) => entry.id}
			renderItem={(entry) => (
				<SwipeToDelete onDelete={() => deleteEntry(entry)}>
					<EntryCard entry={entry} />
				</SwipeToDelete>
			)}
		>
			{entries.length > 0 ? (
				<AppText color="muted">{formatCount(entries.length, "entry", "entries")}</AppText>
			) : (
				<>
					<StatusMessage
						title="Nothing logged yet"
						detail="Start with your last night landings, approaches, medical and flight review."
					/>
					<TextButton label="Add an Entry" onPress={() => openNewEntry()} />
					<TextButton label="Import a Logbook" onPress={() => router.push("/settings/import")} />
					<TextButton label="Restore a Backup" onPress={() => router.push("/settings/restore")} />
				</>
			)}
		</ListPage>
	);
}
