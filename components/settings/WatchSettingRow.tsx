export function WatchSettingRow() {
	return null;
}
