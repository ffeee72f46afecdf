import dayjs from 'dayjs';
import { XMLBuilder } from 'fast-xml-parser';
import { isNoResponseError } from '../../api/errorKinds';
import fetchRowDetail from '../history/fetchRowDetail';
import mapChunks from './mapChunks';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const GPX_START_TAG =
  '<gpx version="1.1" creator="Joulebook" xmlns="http://www.topografix.com/GPX/1/1">';
// Fixed notation: GPX does not allow an exponent, as in 1e-7.
const COORDINATE_DIGITS = 6;

const builder = new XMLBuilder({ ignoreAttributes: false });

const buildTrackPoint = ({ lat, lon, elevationM, t }) => ({
  '@_lat': lat.toFixed(COORDINATE_DIGITS),
  '@_lon': lon.toFixed(COORDINATE_DIGITS),
  ele: elevationM ?? undefined,
  time: new Date(t).toISOString(),
});

/** Resolves with a GPX 1.1 track. A long drive has 60,000 points, so they are serialised in chunks. */
export async function buildGpx({ title, points, signal, onProgress }) {
  const pointChunks = await mapChunks(
    points.filter(point => point.lat !== null),
    chunk => builder.build({ trkpt: chunk.map(buildTrackPoint) }),
    { signal, onProgress },
  );
  return [
    XML_DECLARATION,
    GPX_START_TAG,
    `<trk>${builder.build({ name: title })}<trkseg>`,
    ...pointChunks,
    '</trkseg></trk></gpx>\n',
  ].join('\n');
}

/** Resolves with every logged point of `drive`, or null when the server does not respond. */
async function fetchAllPoints({ client, car, drive, signal }) {
  try {
    const { points } = await fetchRowDetail({
      client,
      car,
      kind: 'drives',
      row: drive,
      signal,
    });
    return points;
  } catch (error) {
    if (isNoResponseError(error)) {
      return null;
    }
    throw error;
  }
}

/** Resolves with `{ file, isComplete }`. Without the server it writes `thinnedPoints`, and `isComplete` is false. */
export default async function exportGpx({
  client,
  car,
  drive,
  title,
  thinnedPoints,
  isOffline,
  signal,
  onProgress,
}) {
  const allPoints = isOffline
    ? null
    : await fetchAllPoints({ client, car, drive, signal });
  return {
    file: {
      name: `joulebook-drive-${dayjs(drive.startAt).format('YYYY-MM-DD-HHmm')}.gpx`,
      mimeType: 'application/gpx+xml',
      text: await buildGpx({
        title,
        points: allPoints ?? thinnedPoints,
        signal,
        onProgress,
      }),
    },
    isComplete: allPoints !== null,
  };
}
