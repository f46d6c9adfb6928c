import { router } from "expo-router";
import { SettingRow } from "@/components/controls/SettingRow";
import { useAppSelector } from "@/store/hooks";
import { selectWatchStatusText } from "@/store/watch/statusText";

export function WatchSettingRow() {
	const statusText = useAppSelector(selectWatchStatusText);
	return (
		<SettingRow label="Watch" value={statusText} onPress={() => router.push("/settings/watch")} />
	);
}
