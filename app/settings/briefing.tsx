import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { DateTimeField } from "@/components/controls/DateTimeField";
import { LineSwitch } from "@/components/controls/LineSwitch";
import { Page } from "@/components/page/Page";
import {
	formatMinuteOfDay,
	parseMinuteOfDay,
	WEEKDAY_NAMES,
} from "@/components/settings/briefingText";
import { NoReportNotice } from "@/components/settings/NoReportNotice";
import { NotificationNotice } from "@/components/settings/NotificationNotice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { requestNotificationPermission } from "@/store/notifications/notifierThunks";
import { settingsChanged } from "@/store/settings/settingsSlice";

export default function BriefingScreen() {
	const dispatch = useAppDispatch();
	const { minuteOfDay, weekdays } = useAppSelector((state) => state.settings.briefing);
	const uses24HourClock = useAppSelector((state) => state.device.uses24HourClock);

	const setWeekday = (weekday: number, isOn: boolean) => {
		const otherWeekdays = weekdays.filter((other) => other !== weekday);
		dispatch(
			settingsChanged({
				briefing: { minuteOfDay, weekdays: isOn ? [...otherWeekdays, weekday] : otherWeekdays },
			}),
		);
		if (isOn) void dispatch(requestNotificationPermission());
	};

	return (
		<Page title="Morning Briefing">
			<NoReportNotice />
			<NotificationNotice channel="briefing" isInUse={weekdays.length > 0} />
			<DateTimeField
				mode="time"
				label="Time"
				value={formatMinuteOfDay(minuteOfDay, true)}
				displayValue={formatMinuteOfDay(minuteOfDay, uses24HourClock)}
				onChange={(time) =>
					dispatch(settingsChanged({ briefing: { weekdays, minuteOfDay: parseMinuteOfDay(time) } }))
				}
			/>
			<View>
				{WEEKDAY_NAMES.map((name, weekday) => (
					<LineSwitch
						key={name}
						label={name}
						isOn={weekdays.includes(weekday)}
						onChange={(isOn) => setWeekday(weekday, isOn)}
					/>
				))}
			</View>
			<AppText color="muted">
				One notification for your primary airport on each day you choose. If your phone has not
				fetched a recent report by then, it gives the forecast and says so.
			</AppText>
		</Page>
	);
}
