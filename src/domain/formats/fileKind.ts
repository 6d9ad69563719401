import { isFit, readFit } from './fitReader';
import { isGzip } from './inflate';
import { decodeText } from './text';
import { rootNameOf } from './xml';
import { isZip } from './zip';

export type FileKind = 'ride' | 'route' | 'rideOrRoute' | 'workout' | 'unknown';

/** How much of a file's start `fileKindOf` wants. */
export const HEAD_BYTES = 256 * 1024;
const FIT_ID_BYTES = 1024;

const tag = (name: string): RegExp => new RegExp(`<([\\w.-]+:)?${name}[\\s>]`, 'i');

function fitKind(head: Uint8Array): FileKind {
  try {
    return readFit(head.subarray(0, FIT_ID_BYTES)).messages.file_ids?.[0]?.type === 'course'
      ? 'route'
      : 'ride';
  } catch {
    // The ride importer says what is wrong with it.
    return 'ride';
  }
}

/** Planners stamp their tracks with times too, so times do not prove a ride. */
function gpxKind(text: string, isWhole: boolean): FileKind {
  const firstPointAt = text.search(tag('trkpt'));
  if (firstPointAt < 0) return isWhole ? 'route' : 'rideOrRoute';
  return tag('time').test(text.slice(firstPointAt)) ? 'rideOrRoute' : 'route';
}

/** Which importer a file is for, by its content. */
export function fileKindOf(head: Uint8Array): FileKind {
  if (isZip(head) || isGzip(head)) return 'ride';
  if (isFit(head)) return fitKind(head);
  const text = decodeText(head);
  const root = rootNameOf(text);
  if (root === 'gpx') return gpxKind(text, head.length < HEAD_BYTES);
  if (root === 'trainingcenterdatabase') return tag('activity').test(text) ? 'ride' : 'route';
  return root === 'workout_file' || /\[\s*course\s+(header|data)\s*\]/i.test(text) ? 'workout' : 'unknown';
}
