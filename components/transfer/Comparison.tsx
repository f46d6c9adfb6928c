import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { DetailText } from "@/components/common/DetailText";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";

export interface ComparisonRow {
	label: string;
	before: ComparedValue;
	after: ComparedValue;
}

export interface ComparedValue {
	value: string;
	detail: string;
}

interface ComparisonProps {
	beforeLabel: string;
	afterLabel: string;
	rows: readonly ComparisonRow[];
}

function speakValue(columnLabel: string, { value, detail }: ComparedValue): string {
	return [`${columnLabel}: ${value}`, detail].filter(Boolean).join(", ");
}

function ValueCell({ value, detail }: ComparedValue) {
	return (
		<View style={styles.cell}>
			<AppText variant="title">{value}</AppText>
			{detail !== "" && (
				<DetailText color="muted" maxUnbrokenLength={8}>
					{detail}
				</DetailText>
			)}
		</View>
	);
}

/** A two-column table. A screen reader gets each row as one sentence. */
export function Comparison({ beforeLabel, afterLabel, rows }: ComparisonProps) {
	const palette = usePalette();
	return (
		<Column gap="medium">
			<View aria-hidden style={[styles.columns, styles.header, { borderColor: palette.faint }]}>
				<AppText style={styles.cell}>{beforeLabel}</AppText>
				<AppText style={styles.cell}>{afterLabel}</AppText>
			</View>
			{rows.map(({ label, before, after }) => (
				<View
					key={label}
					accessible
					role="group"
					aria-label={`${label}. ${speakValue(beforeLabel, before)}. ${speakValue(afterLabel, after)}`}
				>
					<AppText>{label}</AppText>
					<View style={styles.columns}>
						<ValueCell {...before} />
						<ValueCell {...after} />
					</View>
				</View>
			))}
		</Column>
	);
}

const styles = StyleSheet.create({
	columns: { flexDirection: "row", gap: SPACING.medium },
	header: { borderBottomWidth: 1, paddingBottom: SPACING.tiny },
	cell: { flex: 1 },
});
