import type { Surface } from '../records/route';

/** OpenStreetMap's `surface` values, and our own names. The first of each list is the one that we write. */
export const SURFACE_TAGS: Record<Exclude<Surface, 'unknown'>, readonly string[]> = {
  paved: ['paved', 'asphalt', 'chipseal', 'concrete', 'paving_stones', 'bricks', 'wood', 'metal'],
  gravel: ['gravel', 'fine_gravel', 'compacted', 'pebblestone', 'unpaved', 'shells'],
  dirt: ['dirt', 'ground', 'earth', 'mud', 'clay', 'grass', 'sand', 'woodchips', 'rock'],
  cobbles: ['cobblestone', 'cobbles', 'sett', 'unhewn_cobblestone'],
};

const SURFACES_BY_TAG = new Map(
  Object.entries(SURFACE_TAGS).flatMap(([surface, tags]) => tags.map((tag) => [tag, surface as Surface])),
);

/** Of a refined or mixed value, such as `concrete:plates` or `gravel;grass`, the first word decides. */
export function surfaceForTag(tag: string | null | undefined): Surface {
  return SURFACES_BY_TAG.get(/[a-z_]+/.exec(tag?.toLowerCase() ?? '')?.[0] ?? '') ?? 'unknown';
}
