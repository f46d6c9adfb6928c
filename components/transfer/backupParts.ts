import { formatLimits } from "@/aviation/minimums/statusText";
import { formatBriefingSchedule } from "@/components/settings/briefingText";
import { TIME_DISPLAY_LABELS, WIND_UNIT_LABELS } from "@/components/settings/settingChoices";
import { createSelector } from "@/store/createSelector";
import type { BackupSlices } from "@/store/transfer/backupFormat";
import { formatCount, joinDetails } from "@/utils/text";
import type { ComparedValue } from "./Comparison";
import { formatEntryCount, formatLogDates } from "./transferText";

const MAX_LISTED_AIRPORTS = 6;

export const BACKUP_PART_LABELS = ["Log", "Favorites", "Minimums", "Settings"] as const;

type BackupParts = Record<(typeof BACKUP_PART_LABELS)[number], ComparedValue>;

function describeFavorites({ airports, primaryIdent }: BackupSlices["favorites"]): ComparedValue {
	const codes = airports
		.slice(0, MAX_LISTED_AIRPORTS)
		.map(({ ident, code }) => (ident === primaryIdent ? `${code} (primary)` : code));
	const unlistedCount = airports.length - codes.length;
	return {
		value: formatCount(airports.length, "airport"),
		detail: joinDetails([...codes, unlistedCount > 0 && `${unlistedCount} more`]),
	};
}

export function describeBackupParts(
	{ log, favorites, minimums, settings }: BackupSlices,
	uses24HourClock: boolean,
): BackupParts {
	return {
		Log: { value: formatEntryCount(log.entries.length), detail: formatLogDates(log.entries) },
		Favorites: describeFavorites(favorites),
		Minimums: {
			value: minimums.areAlertsOn ? "Alerts on" : "Alerts off",
			detail: formatLimits(minimums.limits, settings),
		},
		Settings: {
			value: settings.tailNumber || "No tail number",
			detail: joinDetails([
				WIND_UNIT_LABELS[settings.windUnit],
				settings.pressureUnit,
				TIME_DISPLAY_LABELS[settings.timeDisplay],
				`Briefing ${formatBriefingSchedule(settings.briefing, uses24HourClock)}`,
			]),
		},
	};
}

/** Describes the data that is on this phone now. */
export const selectPhoneParts = createSelector(
	[
		(state) => state.log,
		(state) => state.favorites,
		(state) => state.minimums,
		(state) => state.settings,
		(state) => state.device.uses24HourClock,
	],
	(log, favorites, minimums, settings, uses24HourClock) =>
		describeBackupParts({ log, favorites, minimums, settings }, uses24HourClock),
);
