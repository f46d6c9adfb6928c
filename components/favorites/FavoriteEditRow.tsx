import { memo } from "react";
import { StyleSheet } from "react-native";
import type { Airport } from "@/aviation/airports/types";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Row";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { favoriteMoved } from "@/store/favorites/favoritesSlice";
import { useAppDispatch } from "@/store/hooks";
import { useFavoriteActions } from "./useFavoriteActions";

interface FavoriteEditRowProps {
	airport: Airport;
	index: number;
	isPrimary: boolean;
	isLast: boolean;
}

export const FavoriteEditRow = memo(function FavoriteEditRow({
	airport,
	index,
	isPrimary,
	isLast,
}: FavoriteEditRowProps) {
	const dispatch = useAppDispatch();
	const { addFavorite, removeFavorite } = useFavoriteActions();
	const moveTo = (toIndex: number) => dispatch(favoriteMoved({ fromIndex: index, toIndex }));
	return (
		<Row>
			<Touchable style={styles.name} onPress={() => addFavorite(airport, { isPrimary: true })}>
				<AppText variant="row" isUnderlined={isPrimary}>
					{airport.code}
				</AppText>
				<AppText color={isPrimary ? "foreground" : "muted"}>
					{isPrimary ? "Primary" : "Make primary"}
				</AppText>
			</Touchable>
			<Row>
				<IconButton
					icon="keyboard-arrow-up"
					label={`Move ${airport.code} up`}
					disabled={index === 0}
					onPress={() => moveTo(index - 1)}
				/>
				<IconButton
					icon="keyboard-arrow-down"
					label={`Move ${airport.code} down`}
					disabled={isLast}
					onPress={() => moveTo(index + 1)}
				/>
				<IconButton
					icon="delete-outline"
					label={`Delete ${airport.code}`}
					onPress={() => removeFavorite(airport)}
				/>
			</Row>
		</Row>
	);
});

const styles = StyleSheet.create({
	name: { flexGrow: 1 },
});
