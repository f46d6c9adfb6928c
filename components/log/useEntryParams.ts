import { useLocalSearchParams } from "expo-router";
import { LOG_ENTRY_TYPES } from "@/aviation/currency/logEntry";

/** The route parameters of the entry form and its type page. `id` is absent for a new entry. */
export function useEntryParams() {
	const { id, type } = useLocalSearchParams<{ id?: string; type?: string }>();
	return { id, type: LOG_ENTRY_TYPES.find((knownType) => knownType === type) };
}
