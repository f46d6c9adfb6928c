import { router } from "expo-router";
import { startTransition, useState } from "react";
import { TextButton } from "@/components/controls/TextButton";
import { FavoriteCard } from "@/components/favorites/FavoriteCard";
import { FavoriteEditRow } from "@/components/favorites/FavoriteEditRow";
import { ListPage } from "@/components/page/ListPage";
import { RefreshProblem } from "@/components/weather/RefreshProblem";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { refreshFavorites } from "@/store/weather/refreshWeather";

const openSearch = () => router.push("/airport/search");

export { ErrorPage as ErrorBoundary } from "@/components/root/ErrorPage";

export default function FavoritesScreen() {
	const dispatch = useAppDispatch();
	const { airports, primaryIdent } = useAppSelector((state) => state.favorites);
	const [isEditing, setIsEditing] = useState(false);
	const toggleEditing = () => startTransition(() => setIsEditing(!isEditing));

	return (
		<ListPage
			title="Favorites"
			leftAction={{
				icon: isEditing ? "check" : "edit",
				label: isEditing ? "Done" : "Edit favorites",
				onPress: toggleEditing,
			}}
			rightAction={{ icon: "add", label: "Add favorite", onPress: openSearch }}
			items={airports}
			getKey={(airport) => airport.ident}
			renderItem={(airport, index) =>
				isEditing ? (
					<FavoriteEditRow
						airport={airport}
						index={index}
						isPrimary={airport.ident === primaryIdent}
						isLast={index === airports.length - 1}
					/>
				) : (
					<FavoriteCard airport={airport} isPrimary={airport.ident === primaryIdent} />
				)
			}
			footer={
				airports.length === 1 ? (
					<TextButton
						label="Add an Airport"
						detail="Keep the places you fly to in one list."
						onPress={openSearch}
					/>
				) : null
			}
			onRefresh={() => dispatch(refreshFavorites())}
		>
			<RefreshProblem airports={airports} />
		</ListPage>
	);
}
