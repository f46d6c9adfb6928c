import { use } from "react";
import { HomePage } from "@/components/home/HomePage";
import { NotificationTapContext } from "@/contexts/NotificationTapContext";
import { selectPrimaryAirport } from "@/store/favorites/favoritesSlice";
import { useAppSelector } from "@/store/hooks";

export { ErrorPage as ErrorBoundary } from "@/components/root/ErrorPage";

export default function HomeScreen() {
	const airport = useAppSelector(selectPrimaryAirport);
	const notificationTapCount = use(NotificationTapContext);
	return airport && <HomePage key={notificationTapCount} airport={airport} />;
}
