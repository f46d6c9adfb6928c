import type { CalendarDate } from "@/utils/calendar";
import { formatDeadline } from "./dateText";
import type { IfrAnswer } from "./ifrQuestion";
import { getCurrencyKey, isAnchorKey } from "./items";
import { CURRENCY_LABELS } from "./labels";
import type { LogEntry, LogEntryDraft } from "./logEntry";
import { getCurrencyStatus } from "./statuses";
import { selectItemEntries, summarizeLog } from "./summary";
import { describeTasks } from "./taskText";
import type { CurrencyStatus } from "./types";

export interface DraftContext {
	/** The saved log. */
	entries: readonly LogEntry[];
	/** The id of the entry that the draft replaces, when editing. */
	editedId?: string;
	today: CalendarDate;
	ifrAnswer: IfrAnswer | null;
}

/** Returns "Night current through 28 March" or "Night not current: needs 1 takeoff". */
export function describeStatus({
	key,
	state,
	reason,
	expiresOn,
	plan,
	today,
}: CurrencyStatus): string {
	const name = CURRENCY_LABELS[key][isAnchorKey(key) ? "subject" : "title"];
	if (state === "current" && expiresOn)
		return `${name} current through ${formatDeadline(expiresOn, today)}`;
	const headline = `${name} ${state === "grace" ? "in grace, not current" : "not current"}`;
	if (plan) return `${headline}: needs ${describeTasks(key, plan.tasks)}`;
	if (reason === "ipcRequired") return `${headline}: needs an IPC`;
	if (reason === "unanswered") return `${headline}: needs your answer to one question`;
	return expiresOn ? `${headline}: ended ${formatDeadline(expiresOn, today)}` : headline;
}

/** Describes the draft's item as it will be once `draft` is saved. */
export function describeDraftEffect(
	draft: LogEntryDraft,
	{ entries, editedId, today, ifrAnswer }: DraftContext,
): string {
	const key = getCurrencyKey(draft.type);
	const otherEntries: LogEntryDraft[] = selectItemEntries(entries, key).filter(
		(entry) => entry.id !== editedId,
	);
	const summary = summarizeLog(otherEntries.concat(draft), today);
	return describeStatus(getCurrencyStatus(key, summary, today, ifrAnswer));
}
