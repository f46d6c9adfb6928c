import { memo } from "react";
import type { Airport } from "@/aviation/airports/types";
import { SwipeToDelete } from "@/components/controls/SwipeToDelete";
import { MetarCard } from "@/components/weather/MetarCard";
import { useFavoriteActions } from "./useFavoriteActions";

interface FavoriteCardProps {
	airport: Airport;
	isPrimary: boolean;
}

export const FavoriteCard = memo(function FavoriteCard({ airport, isPrimary }: FavoriteCardProps) {
	const { removeFavorite } = useFavoriteActions();
	return (
		<SwipeToDelete onDelete={() => removeFavorite(airport)}>
			<MetarCard airport={airport} isPrimary={isPrimary} />
		</SwipeToDelete>
	);
});
