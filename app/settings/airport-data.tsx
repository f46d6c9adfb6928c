import { useState } from "react";
import { AppText } from "@/components/common/AppText";
import { LiveText } from "@/components/common/LiveText";
import { Meter } from "@/components/common/Meter";
import { Section } from "@/components/common/Section";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { rebuildAirportTable } from "@/store/airports/airportThunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { DASH, formatCount } from "@/utils/text";

export default function AirportDataScreen() {
	const dispatch = useAppDispatch();
	const version = useAppSelector((state) => state.favorites.airportDataVersion);
	const [progress, setProgress] = useState<number | null>(null);
	const [outcome, setOutcome] = useState("");

	const rebuildData = async () => {
		setProgress(0);
		try {
			const { airportCount } = await dispatch(rebuildAirportTable(setProgress));
			setOutcome(`Rebuilt with ${formatCount(airportCount, "airport")}.`);
		} catch {
			setOutcome(
				"The airport data couldn't be read, and nothing was changed. Free some space and try again.",
			);
		}
		setProgress(null);
	};

	return (
		<Page title="Airport Data">
			<Section caption="Version">
				<AppText variant="value">{version ?? DASH}</AppText>
			</Section>
			<TextButton
				label="Rebuild Airport Data"
				detail="Reloads the data that came with the app. Your favorites stay."
				disabled={progress !== null}
				onPress={rebuildData}
			/>
			{progress === null ? (
				<LiveText>{outcome}</LiveText>
			) : (
				<Meter fraction={progress} progressLabel="Rebuilding" />
			)}
		</Page>
	);
}
