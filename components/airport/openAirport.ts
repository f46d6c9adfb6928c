import { router } from "expo-router";
import type { Airport } from "@/aviation/airports/types";

export function openAirport({ ident }: Airport): void {
	router.push({ pathname: "/airport/[ident]", params: { ident } });
}
