import { selectPrimaryAirport } from "../favorites/favoritesSlice";
import type { RootState } from "../types";

export const selectIsDisclaimerAccepted = (state: RootState) =>
	state.settings.disclaimerAcceptedAt !== null;

export const selectIsSetupComplete = (state: RootState) =>
	selectIsDisclaimerAccepted(state) && selectPrimaryAirport(state) !== null;
