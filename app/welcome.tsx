import { Redirect, router } from "expo-router";
import type { Airport } from "@/aviation/airports/types";
import { AppText } from "@/components/common/AppText";
import { Notice } from "@/components/common/Notice";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { AirportSearch } from "@/components/search/AirportSearch";
import { NearestAirportPicker } from "@/components/search/NearestAirportPicker";
import { useServices } from "@/contexts/ServicesContext";
import { favoriteAdded } from "@/store/favorites/favoritesSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { selectIsDisclaimerAccepted, selectIsSetupComplete } from "@/store/settings/setupSelectors";
import { DISCLAIMER_TEXT } from "@/components/settings/disclaimer";

export default function WelcomeScreen() {
	const dispatch = useAppDispatch();
	const { clock } = useServices();
	const isDisclaimerAccepted = useAppSelector(selectIsDisclaimerAccepted);
	const isSetupComplete = useAppSelector(selectIsSetupComplete);
	if (isSetupComplete) return <Redirect href="/" />;

	const acceptDisclaimer = () =>
		dispatch(settingsChanged({ disclaimerAcceptedAt: clock.getTime() }));
	const selectAirport = (airport: Airport) => dispatch(favoriteAdded({ airport, isPrimary: true }));

	return (
		<Page title="Tiedown" leftAction={null}>
			{!isDisclaimerAccepted && (
				<>
					<AppText variant="value">
						Does the weather fit your minimums, and are you current?
					</AppText>
					<Notice
						message={DISCLAIMER_TEXT}
						action={{ label: "I Understand", onPress: acceptDisclaimer }}
					/>
				</>
			)}
			<AirportSearch
				label="Your Primary Airport"
				isDisabled={!isDisclaimerAccepted}
				onSelect={selectAirport}
			>
				<NearestAirportPicker onSelect={selectAirport} />
				<TextButton label="Restore a Backup" onPress={() => router.push("/settings/restore")} />
			</AirportSearch>
		</Page>
	);
}
