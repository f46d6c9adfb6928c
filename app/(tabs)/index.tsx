import { HomePage } from "@/components/home/HomePage";
import { selectPrimaryAirport } from "@/store/favorites/favoritesSlice";
import { useAppSelector } from "@/store/hooks";

export { ErrorPage as ErrorBoundary } from "@/components/root/ErrorPage";

export default function HomeScreen() {
	const airport = useAppSelector(selectPrimaryAirport);
	return airport && <HomePage airport={airport} />;
}
