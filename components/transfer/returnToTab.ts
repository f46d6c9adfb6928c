import { router } from "expo-router";

/** Leaves the tabs as the only screen in the stack, even when it started at the first-run page. */
export function returnToTab(href: "/" | "/currency"): void {
	if (router.canDismiss()) router.dismissAll();
	router.replace(href);
}
