import { router, type Href } from "expo-router";
import { Column } from "@/components/common/Column";
import { LineSwitch } from "@/components/controls/LineSwitch";
import { SettingRow } from "@/components/controls/SettingRow";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { formatBriefingSchedule } from "@/components/settings/briefingText";
import {
	formatRefreshInterval,
	PRESSURE_UNIT_LABELS,
	TIME_DISPLAY_LABELS,
	WIND_UNIT_LABELS,
} from "@/components/settings/settingChoices";
import { WatchSettingRow } from "@/components/settings/WatchSettingRow";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectPressureUnit } from "@/store/settings/displaySelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

const linkTo = (href: Href) => () => router.push(href);

export default function SettingsScreen() {
	const dispatch = useAppDispatch();
	const settings = useAppSelector((state) => state.settings);
	const pressureUnit = useAppSelector(selectPressureUnit);
	const uses24HourClock = useAppSelector((state) => state.device.uses24HourClock);
	return (
		<Page title="Settings" leftAction={null}>
			<LineSwitch
				label="Invert Colors"
				isOn={settings.isInverted}
				onChange={(isInverted) => dispatch(settingsChanged({ isInverted }))}
			/>
			<SettingRow
				label="Tail Number"
				value={settings.tailNumber || "Not Set"}
				onPress={linkTo("/settings/tail-number")}
			/>
			<SettingRow
				label="Morning Briefing"
				value={formatBriefingSchedule(settings.briefing, uses24HourClock)}
				onPress={linkTo("/settings/briefing")}
			/>
			<SettingRow
				label="Wind Unit"
				value={WIND_UNIT_LABELS[settings.windUnit]}
				onPress={linkTo("/settings/wind-unit")}
			/>
			<SettingRow
				label="Pressure Unit"
				value={PRESSURE_UNIT_LABELS[pressureUnit]}
				onPress={linkTo("/settings/pressure-unit")}
			/>
			<SettingRow
				label="Times"
				value={TIME_DISPLAY_LABELS[settings.timeDisplay]}
				onPress={linkTo("/settings/times")}
			/>
			<SettingRow
				label="Refresh Interval"
				value={formatRefreshInterval(settings.refreshIntervalMin)}
				onPress={linkTo("/settings/refresh-interval")}
			/>
			<WatchSettingRow />
			<Column gap="medium">
				<TextButton label="Personal Minimums" onPress={linkTo("/minimums")} />
				<TextButton label="Import a Logbook" onPress={linkTo("/settings/import")} />
				<TextButton label="Export the Log" onPress={linkTo("/settings/export")} />
				<TextButton label="Back Up" onPress={linkTo("/settings/backup")} />
				<TextButton label="Restore a Backup" onPress={linkTo("/settings/restore")} />
				<TextButton label="Airport Data" onPress={linkTo("/settings/airport-data")} />
				<TextButton label="Disclaimer" onPress={linkTo("/settings/disclaimer")} />
				<TextButton label="About" onPress={linkTo("/settings/about")} />
			</Column>
		</Page>
	);
}
