import * as v from "valibot";
import { logEntrySchema } from "@/aviation/currency/logEntry";
import { favoritesSchema } from "../favorites/favoritesSlice";
import { logSchema } from "../log/logSlice";
import { minimumsStateSchema } from "../minimums/minimumsSlice";
import { stationListsSchema } from "../nearby/stationListsSlice";
import { notificationsSchema } from "../notifications/notificationsSlice";
import { settingsSchema } from "../settings/settingsSlice";
import type { RootState } from "../types";
import { watchSchema } from "../watch/watchSlice";
import { storedWeatherSchema } from "../weather/weatherSlice";
import type { SliceFormat } from "./sliceStorage";

interface PersistedSlice extends SliceFormat {
	name: keyof RootState;
	/** Names the pilot's own data when it is unreadable. A slice without a label is rebuilt silently. */
	label?: string;
}

/** In write order: the pilot's own data first, caches last. */
export const PERSISTED_SLICES: readonly PersistedSlice[] = [
	{
		name: "log",
		label: "log",
		schema: logSchema,
		list: { field: "entries", itemSchema: logEntrySchema, chunkSize: 150 },
	},
	{ name: "settings", label: "settings", schema: settingsSchema },
	{ name: "favorites", label: "favorites", schema: favoritesSchema },
	{ name: "minimums", label: "minimums", schema: minimumsStateSchema },
	{ name: "notifications", schema: notificationsSchema },
	{ name: "watch", schema: watchSchema },
	{ name: "stationLists", schema: stationListsSchema },
	{
		name: "weather",
		schema: v.object({}),
		list: { field: "stations", itemSchema: storedWeatherSchema, chunkSize: 20 },
	},
];
