import { router } from "expo-router";
import type { LogEntry, LogEntryType } from "@/aviation/currency/logEntry";

export function openNewEntry(type: LogEntryType = "night"): void {
	router.push({ pathname: "/log/entry", params: { type } });
}

export function openEntry({ id, type }: LogEntry): void {
	router.push({ pathname: "/log/entry", params: { id, type } });
}
