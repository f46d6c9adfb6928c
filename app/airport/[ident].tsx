import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { AirportLookupPage } from "@/components/airport/AirportLookupPage";
import { AirportPage } from "@/components/airport/AirportPage";
import { selectFavorite } from "@/store/favorites/favoritesSlice";
import { useAppStore } from "@/store/hooks";

export default function AirportScreen() {
	const { ident } = useLocalSearchParams<{ ident: string }>();
	const store = useAppStore();
	// Read once, so that toggling the star does not remount the page.
	const [favorite] = useState(() => selectFavorite(store.getState(), ident));
	return favorite?.ident === ident ? (
		<AirportPage airport={favorite} />
	) : (
		<AirportLookupPage ident={ident} />
	);
}
