import type { ImportPlan, RowNotice } from "@/aviation/logbook";

export interface ListedNotice extends RowNotice {
	outcome: "skipped" | "counted in part";
}

/** Rarest reason first, so that one unreadable row is not listed after thousands of routine ones. */
export function listRowNotices({ skippedRows, partialRows }: ImportPlan): ListedNotice[] {
	const noticesByReason = new Map<string, ListedNotice[]>();
	function addNotice({ lineNumber, reason }: RowNotice, outcome: ListedNotice["outcome"]): void {
		const notices = noticesByReason.get(reason) ?? [];
		notices.push({ lineNumber, reason, outcome });
		noticesByReason.set(reason, notices);
	}
	for (const notice of skippedRows) addNotice(notice, "skipped");
	for (const notice of partialRows) addNotice(notice, "counted in part");
	return [...noticesByReason.values()].sort((first, second) => first.length - second.length).flat();
}
