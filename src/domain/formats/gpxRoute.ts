import type { Sliced } from '../../utils/sliced';
import type { Surface } from '../records/route';
import type { PlottedPoint, PlottedRoute } from '../route/plotted';
import { surfaceForTag } from './osmSurfaces';
import { decimalIn } from './text';
import { childOf, childrenOf, parseBulkXml, textOf, visitBelow, type XmlElement } from './xml';

interface GpxPoint extends PlottedPoint {
  /** BRouter names a way once, at the end of its first stretch. */
  arrivesOn?: Surface;
  /** Garmin keeps the road to the next route point inside this one. */
  shaping?: PlottedPoint[];
}

function positionOf({ attributes }: XmlElement): GpxPoint {
  return { lat: decimalIn(attributes.lat), lon: decimalIn(attributes.lon), elevationM: NaN };
}

function readDetail(point: GpxPoint, name: string, element: XmlElement): void {
  if (name === 'ele') point.elevationM = decimalIn(textOf(element));
  else if (name === 'surface') point.surface = surfaceForTag(textOf(element));
  else if (name === 'way')
    point.arrivesOn = surfaceForTag(/(?:^|\s)surface=(\S+)/.exec(textOf(element))?.[1]);
  else if (name === 'rpt') (point.shaping ??= []).push(positionOf(element));
}

function readPoint(element: XmlElement): GpxPoint {
  const point = positionOf(element);
  visitBelow(element, point, readDetail);
  return point;
}

function applyBrouterWays(points: GpxPoint[]): void {
  let current: Surface | undefined;
  for (let index = 0; index < points.length; index++) {
    current = points[index].arrivesOn ?? current;
    if (current && index > 0) points[index - 1].surface ??= current;
  }
}

/** OsmAnd lists stretches by their points, each with indexes into a table of tags. */
function applyOsmandTables(points: GpxPoint[], extensions: XmlElement | undefined): void {
  const tags = childrenOf(childOf(extensions, 'types'), 'type').map(({ attributes }) => attributes);
  let reached = 0;
  for (const { attributes } of childrenOf(childOf(extensions, 'route'), 'segment')) {
    const ownTags = (attributes.types ?? '').split(',').map((index) => tags[parseInt(index, 10)]);
    const surface = surfaceForTag(ownTags.find((tag) => tag?.t === 'surface')?.v);
    const first = Math.floor(Number(attributes.startTrkptIdx ?? reached));
    const end = Math.min(points.length, first + Math.floor(Number(attributes.length)) - 1);
    for (let index = Math.max(first, reached); index < end; index++) points[index].surface = surface;
    if (end > reached) reached = end;
  }
}

/** The tracks of a GPX file, or else its routes. Waypoints are never part of the line. */
export function* readGpxRoute(text: string): Sliced<PlottedRoute> {
  const { root, itemsIn } = yield* parseBulkXml(text, ['trkpt', 'rtept'], readPoint);
  const pointsOfSegment = (segment: XmlElement): PlottedPoint[] => {
    const points = itemsIn(segment);
    applyOsmandTables(points, childOf(segment, 'extensions'));
    applyBrouterWays(points);
    return points;
  };
  const tracks = childrenOf(root, 'trk').map((element) => ({
    element,
    parts: [element, ...childrenOf(element, 'trkseg')].map(pointsOfSegment),
  }));
  const lines = tracks.some(({ parts }) => parts.some((part) => part.length > 1))
    ? tracks
    : childrenOf(root, 'rte').map((element) => ({
        element,
        parts: [itemsIn(element).flatMap((point) => [point, ...(point.shaping ?? [])])],
      }));
  const first = lines.find(({ parts }) => parts.some((part) => part.length > 0));
  const names = [first?.element, childOf(root, 'metadata'), root].map((owner) =>
    textOf(childOf(owner, 'name')),
  );
  return { name: names.find(Boolean) ?? null, parts: lines.flatMap(({ parts }) => parts) };
}
