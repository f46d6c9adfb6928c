import type { Runway } from "@/aviation/airports/types";

type Surface = Pick<Runway, "kind" | "surface">;

/** Each pattern matches one word of the dataset's free text. */
const MATERIALS: readonly (Surface & { pattern: RegExp })[] = [
	{ kind: "paved", surface: "Asphalt", pattern: /^(ASP|ASF|ASHP|BIT|TAR|MAC)/ },
	{ kind: "paved", surface: "Concrete", pattern: /^(CON$|CONC|CEMENT|BETON)/ },
	{ kind: "paved", surface: "Paved", pattern: /^(PAVE|SEALED|BRI|(PEM|PER|COP|PFC)$)/ },
	{ kind: "unpaved", surface: "Grass", pattern: /^(TURF|GRAS|GRAAS|GRS|SOD|ERBA|HERBE)/ },
	{ kind: "unpaved", surface: "Gravel", pattern: /(GRAV|GRV|GVL|PIÇ|ROCK|STONE|CINDER|SAIBRO)/ },
	{ kind: "unpaved", surface: "Dirt", pattern: /^(DIRT|EARTH|SOIL|GROUND|LOAM|TER|LAT|GRE$)/ },
	{ kind: "unpaved", surface: "Clay", pattern: /^(CLA|CALICHE)/ },
	{ kind: "unpaved", surface: "Sand", pattern: /^SAN/ },
	{ kind: "unpaved", surface: "Coral", pattern: /^COR(AL)?$/ },
	{ kind: "unpaved", surface: "Snow", pattern: /^SNO/ },
	{ kind: "unpaved", surface: "Ice", pattern: /^ICE$/ },
	{ kind: "unpaved", surface: "Metal", pattern: /^(MET|MATS|PSP|STEEL|ALUM)/ },
	{ kind: "unpaved", surface: "Wood", pattern: /^WOOD/ },
	{ kind: "unpaved", surface: "Unpaved", pattern: /^(UNPAVED|UNSEALED|SOFT|G|GR|GRA)$/ },
	{ kind: "water", surface: "Water", pattern: /^WAT(ER)?$/ },
];

/** Classifies upper-case free text such as "ASPH-G" or "TURF/DIRT" by the first material named. */
export function classifySurface(surfaceText: string): Surface {
	for (const word of surfaceText.split(/\P{L}+/u)) {
		const material = MATERIALS.find(({ pattern }) => pattern.test(word));
		if (material) return { kind: material.kind, surface: material.surface };
	}
	return { kind: "unknown", surface: null };
}
