import { AppText } from "@/components/common/AppText";
import { DetailText } from "@/components/common/DetailText";
import { Section } from "@/components/common/Section";
import { selectPhoneParts } from "@/components/transfer/backupParts";
import { ShareFilePage } from "@/components/transfer/ShareFilePage";
import { useAppSelector } from "@/store/hooks";
import { createBackupFile } from "@/store/transfer/exportThunks";

export default function BackupScreen() {
	const parts = useAppSelector(selectPhoneParts);
	return (
		<ShareFilePage
			title="Back Up"
			actionLabel="Share a Backup"
			actionDetail="One file with all of this. Tiedown has no account, so keep it somewhere other than this phone. It is not encrypted."
			createFile={createBackupFile}
		>
			{Object.entries(parts).map(([label, { value, detail }]) => (
				<Section key={label} caption={label}>
					<AppText variant="title">{value}</AppText>
					{detail !== "" && <DetailText color="muted">{detail}</DetailText>}
				</Section>
			))}
		</ShareFilePage>
	);
}
