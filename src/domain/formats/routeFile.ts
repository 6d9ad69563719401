import { Refusal } from '../../utils/refusal';
import { asStage, type Sliced } from '../../utils/sliced';
import type { PlottedRoute } from '../route/plotted';
import { surveyRoute, type SurveyedRoute } from '../route/survey';
import { readFitRoute, readTcxRoute } from './courses';
import { isFit } from './fitReader';
import { readGpxRoute } from './gpxRoute';
import { decodeText } from './text';
import { rootNameOf } from './xml';

export const MAX_ROUTE_FILE_MB = 20;
const PARSING_SHARE = 0.85;

function* readPlottedRoute(bytes: Uint8Array): Sliced<PlottedRoute> {
  if (bytes.length === 0) throw new Refusal('files.empty');
  yield 0;
  if (isFit(bytes)) return readFitRoute(bytes);
  const text = decodeText(bytes);
  const root = rootNameOf(text);
  if (root === 'gpx') return yield* readGpxRoute(text);
  if (root === 'trainingcenterdatabase') return yield* readTcxRoute(text);
  throw new Refusal('routeFiles.notGpx');
}

export function* readRouteFile(bytes: Uint8Array): Sliced<SurveyedRoute> {
  const plotted = yield* asStage(readPlottedRoute(bytes), 0, PARSING_SHARE);
  return yield* asStage(surveyRoute(plotted), PARSING_SHARE, 1);
}
