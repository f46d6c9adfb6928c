import { UTCDateMini } from "@date-fns/utc/date/mini";
import { format } from "date-fns/format";
import { useObservable } from "@/dev/observable";
import { LOCATION_MODES, type Environment } from "@/dev/standIns/environment";
import { getTimeZone } from "@/utils/intlTimeZone";
import { DAY_MS, HOUR_MS, MINUTE_MS, toWallClock } from "@/utils/time";
import type { PanelProps } from "./panelProps";
import { Select } from "./Select";

const CLOCK_STEPS_MS = {
	"+15 min": 15 * MINUTE_MS,
	"+1 h": HOUR_MS,
	"+1 day": DAY_MS,
	"+30 days": 30 * DAY_MS,
};
const TIME_ZONE_IDS = [
	"Pacific/Honolulu",
	"America/Denver",
	"America/New_York",
	"UTC",
	"Europe/Zurich",
	"Pacific/Auckland",
];

export function formatPanelTime(timestamp: number, timeZoneId: string): string {
	return format(
		new UTCDateMini(toWallClock(timestamp, getTimeZone(timeZoneId))),
		"d MMM yyyy, HH:mm",
	);
}

export function DeviceControls({ runtime, environment }: PanelProps) {
	const { clockOffsetMs, timeZoneId, uses24HourClock, locationMode, notificationPermission } =
		useObservable(environment);
	// A system setting is changed outside the app, which then returns to the foreground.
	const changeSetting = (changes: Partial<Environment>) =>
		environment.updateState({ ...changes, isForeground: true });

	return (
		<section>
			<h2>Clock: {formatPanelTime(runtime.services.clock.getTime(), timeZoneId)}</h2>
			{Object.entries({ ...CLOCK_STEPS_MS, Reset: -clockOffsetMs }).map(([label, stepMs]) => (
				<button
					key={label}
					onClick={() => environment.updateState({ clockOffsetMs: clockOffsetMs + stepMs })}
				>
					{label}
				</button>
			))}
			<Select
				label="Time zone"
				options={TIME_ZONE_IDS}
				value={timeZoneId}
				onChange={(value) => changeSetting({ timeZoneId: value })}
			/>
			<Select
				label="Hours"
				options={["24", "12"]}
				value={uses24HourClock ? "24" : "12"}
				onChange={(value) => changeSetting({ uses24HourClock: value === "24" })}
			/>
			<h2>Permissions</h2>
			<Select
				label="Location"
				options={LOCATION_MODES}
				value={locationMode}
				onChange={(value) => changeSetting({ locationMode: value })}
			/>
			<Select
				label="Notifications"
				options={["undetermined", "granted", "denied"]}
				value={notificationPermission}
				onChange={(value) => changeSetting({ notificationPermission: value })}
			/>
		</section>
	);
}
