import { Refusal } from '../../utils/refusal';
import type { Sliced } from '../../utils/sliced';
import type { Reading } from '../activity/activity';
import type { PlottedPoint, PlottedRoute } from '../route/plotted';
import { readFit, readingOf } from './fitReader';
import { childOf, childrenOf, parseBulkXml, textOf } from './xml';
import { readXmlPoint } from './xmlPoints';

function located(readings: readonly Reading[]): PlottedPoint[] {
  return readings.flatMap(({ lat, lon, elevationM = NaN }) =>
    lat === undefined || lon === undefined ? [] : [{ lat, lon, elevationM }],
  );
}

/** The line of a FIT course, or of a recorded ride. */
export function readFitRoute(bytes: Uint8Array): PlottedRoute {
  const { messages, isCutOff, failsChecksum } = readFit(bytes);
  if (isCutOff) throw new Refusal('files.cutOff');
  if (failsChecksum) throw new Refusal('files.damaged');
  return {
    name: messages.messages?.course?.[0].name || null,
    parts: [located((messages.records ?? []).map(readingOf))],
  };
}

/** The line of a TCX course, or else of a recorded ride. Cues have positions too, and are not part of it. */
export function* readTcxRoute(text: string): Sliced<PlottedRoute> {
  const { root, itemsIn } = yield* parseBulkXml(text, ['trackpoint'], readXmlPoint);
  const courses = childrenOf(childOf(root, 'courses'), 'course');
  const holders =
    courses.length > 0
      ? courses.map((course) => [course])
      : childrenOf(childOf(root, 'activities'), 'activity').map((activity) => childrenOf(activity, 'lap'));
  return {
    name: textOf(childOf(courses[0], 'name')) || null,
    parts: holders.map((own) =>
      located(own.flatMap((holder) => childrenOf(holder, 'track')).flatMap(itemsIn)),
    ),
  };
}
