import type { Airport } from "@/aviation/airports/types";
import { openAirport } from "@/components/airport/openAirport";
import { IconButton } from "@/components/controls/IconButton";
import { useFavoriteActions } from "@/components/favorites/useFavoriteActions";
import { navigateBack } from "@/components/page/navigateBack";
import { Page } from "@/components/page/Page";
import { AirportSearch } from "@/components/search/AirportSearch";

function renderDetailButton(airport: Airport) {
	return (
		<IconButton
			icon="info-outline"
			label={`View ${airport.code}`}
			onPress={() => openAirport(airport)}
		/>
	);
}

export default function AddFavoriteScreen() {
	const { addFavorite } = useFavoriteActions();
	const addAndReturn = (airport: Airport) => {
		if (addFavorite(airport)) navigateBack();
	};
	return (
		<Page title="Add Favorite">
			<AirportSearch
				autoFocus
				label="Airport"
				renderAccessory={renderDetailButton}
				onSelect={addAndReturn}
			/>
		</Page>
	);
}
