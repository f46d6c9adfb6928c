import type { Airport } from "@/aviation/airports/types";
import { useShowToast } from "@/contexts/ToastContext";
import {
	favoriteAdded,
	favoriteRemoved,
	MAX_FAVORITE_COUNT,
	selectFavorite,
	selectPrimaryAirport,
} from "@/store/favorites/favoritesSlice";
import { useAppStore } from "@/store/hooks";

export function useFavoriteActions() {
	const { dispatch, getState } = useAppStore();
	const showToast = useShowToast();

	/** Returns false, and says why, when the list is full. */
	function addFavorite(
		airport: Airport,
		options?: { index?: number; isPrimary?: boolean },
	): boolean {
		dispatch(favoriteAdded({ airport, ...options }));
		const isAdded = selectFavorite(getState(), airport.ident) !== null;
		if (!isAdded)
			showToast({
				message: `You can keep ${MAX_FAVORITE_COUNT} favorites. Delete one to add ${airport.code}.`,
			});
		return isAdded;
	}

	function removeFavorite(airport: Airport): void {
		const { airports, primaryIdent } = getState().favorites;
		const index = airports.findIndex(({ ident }) => ident === airport.ident);
		dispatch(favoriteRemoved(airport.ident));
		const promotedAirport = primaryIdent === airport.ident && selectPrimaryAirport(getState());
		showToast({
			message: promotedAirport
				? `${airport.code} deleted. ${promotedAirport.code} is now your primary airport.`
				: `${airport.code} deleted`,
			onUndo: () => addFavorite(airport, { index, isPrimary: primaryIdent === airport.ident }),
		});
	}

	return { addFavorite, removeFavorite };
}
