import type { LogEntry } from "@/aviation/currency/logEntry";
import { formatEntryDate } from "@/aviation/currency/entryText";
import { useShowToast } from "@/contexts/ToastContext";
import { useAppDispatch } from "@/store/hooks";
import { entryDeleted, entrySaved } from "@/store/log/logSlice";

export function useDeleteEntry() {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	return function deleteEntry(entry: LogEntry): void {
		dispatch(entryDeleted(entry.id));
		showToast({
			message: `Entry of ${formatEntryDate(entry.date)} deleted`,
			onUndo: () => dispatch(entrySaved(entry)),
		});
	};
}
