import { launchPhone } from "@/test/support/simulatedPhone";
import { createAirport } from "@/test/support/weatherFixtures";
import { rebuildAirportTable } from "../airports/airportThunks";
import { favoriteAdded, favoriteMoved, favoriteRemoved, favoritesSlice } from "./favoritesSlice";

function reduceFavorites(idents, ...actions) {
	const additions = idents.map((ident) => favoriteAdded({ airport: createAirport({ ident }) }));
	const { airports, primaryIdent } = [...additions, ...actions].reduce(
		favoritesSlice.reducer,
		undefined,
	);
	return { idents: airports.map(({ ident }) => ident), primaryIdent };
}

const makePrimary = (ident) =>
	favoriteAdded({ airport: createAirport({ ident }), isPrimary: true });

test("the first favorite becomes primary", () => {
	expect(reduceFavorites(["A", "B"]).primaryIdent).toBe("A");
});

test("adding a favorite twice keeps one", () => {
	expect(reduceFavorites(["A", "A"]).idents).toEqual(["A"]);
});

test.each([
	["B", "C"],
	["C", "A"],
])("deleting primary %s promotes %s", (ident, expectedIdent) => {
	expect(
		reduceFavorites(["A", "B", "C"], makePrimary(ident), favoriteRemoved(ident)).primaryIdent,
	).toBe(expectedIdent);
});

test("deleting the last favorite leaves no primary", () => {
	expect(reduceFavorites(["A"], favoriteRemoved("A")).primaryIdent).toBeNull();
});

test("moving a favorite keeps the primary", () => {
	expect(reduceFavorites(["A", "B"], favoriteMoved({ fromIndex: 0, toIndex: 1 }))).toEqual({
		idents: ["B", "A"],
		primaryIdent: "A",
	});
});

test("favorite 101 is refused", () => {
	const idents = Array.from({ length: 100 }, (_, index) => `K${index}`);
	expect(reduceFavorites(idents, makePrimary("EXTRA"))).toEqual({ idents, primaryIdent: "K0" });
});

test("a rebuild updates a favorite's record", async () => {
	const phone = await launchPhone([createAirport({ ident: "KBJC", elevationFt: 1 })]);
	await phone.dispatch(rebuildAirportTable(() => {}));
	expect(phone.getState().favorites).toMatchObject({
		airports: [{ elevationFt: 5673 }],
		airportDataVersion: expect.any(String),
	});
});

test("a rebuild keeps a favorite that the data no longer lists", async () => {
	const delistedAirport = createAirport({ ident: "DELISTED" });
	const phone = await launchPhone([delistedAirport]);
	await phone.dispatch(rebuildAirportTable(() => {}));
	expect(phone.getState().favorites.airports).toEqual([delistedAirport]);
});
