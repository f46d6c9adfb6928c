import { router } from "expo-router";

/** A page opened by a link or a notification has no history, so it returns to Home. */
export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}
