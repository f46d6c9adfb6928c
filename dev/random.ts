import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { uniformInt } from "pure-rand/distribution/uniformInt";

/** Seeded random source for sample data and benchmark inputs. */
export interface Random {
	/** Both bounds are inclusive. */
	nextInteger(min: number, max: number): number;
	nextBoolean(probability: number): boolean;
	pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
	const generator = xoroshiro128plus(seed);
	// The first outputs of adjacent seeds are correlated until the state has been mixed.
	generator.jump();
	const nextInteger = (min: number, max: number) => uniformInt(generator, min, max);
	return {
		nextInteger,
		nextBoolean: (probability) => nextInteger(0, 9999) < probability * 10_000,
		pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
	};
}
