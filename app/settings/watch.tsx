import { AppText } from "@/components/common/AppText";
import { LiveText } from "@/components/common/LiveText";
import { Section } from "@/components/common/Section";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectLastSyncAge, selectWatchStatusText } from "@/store/watch/statusText";
import {
	selectWatchSyncStatus,
	syncRequested,
	type WatchSyncStatus,
} from "@/store/watch/watchSlice";

const EXPLANATIONS: Record<WatchSyncStatus, string> = {
	unsupported:
		"Alerts, reminders and briefings reach a paired watch through this phone's notifications. Pages and complications need an Apple Watch.",
	notPaired: "Pair an Apple Watch in this iPhone's Watch app.",
	notInstalled: "Open this iPhone's Watch app and install Tiedown under Available Apps.",
	paused: "Some saved data on this iPhone couldn't be read, so your watch keeps what it has.",
	failed: "Your watch doesn't have your latest changes. Tiedown tries again at the next refresh.",
	waiting: "Your watch may not have your latest changes yet. Bring it near and open Tiedown on it.",
	synced:
		"Your watch has your primary airport, minimums and log. Away from this iPhone, it checks the weather and alerts you by itself.",
};

export default function WatchScreen() {
	const dispatch = useAppDispatch();
	const status = useAppSelector(selectWatchSyncStatus);
	const statusText = useAppSelector(selectWatchStatusText);
	const lastSyncAge = useAppSelector(selectLastSyncAge);

	return (
		<Page title="Watch">
			<Section caption="Status">
				<LiveText variant="value">{statusText}</LiveText>
				<AppText color="muted">{EXPLANATIONS[status]}</AppText>
			</Section>
			{(status === "waiting" || status === "failed") && (
				<TextButton
					label="Send Again"
					detail={lastSyncAge ? `Last synced ${lastSyncAge}` : "Never synced"}
					onPress={() => dispatch(syncRequested())}
				/>
			)}
			{status === "synced" && (
				<Section caption="Complications">
					<AppText color="muted">
						Touch and hold your watch face, tap Edit, choose a slot and pick Tiedown. A complication
						also lets the watch refresh in the background.
					</AppText>
				</Section>
			)}
		</Page>
	);
}
