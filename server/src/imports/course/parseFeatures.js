import { z } from 'zod';
import { LIMITS } from '../../../../common/limits.js';
import { createSizeError, ImportError } from '../report.js';
import { cleanText, decodeText } from '../text.js';

const EXPORT_ADVICE = 'Export the course again as GeoJSON.';
const KINDS_BY_GOLF_TAG = new Map([
  ['hole', 'hole'],
  ['green', 'green'],
  ['tee', 'tee'],
  ['fairway', 'fairway'],
  ['bunker', 'bunker'],
  ['water_hazard', 'water'],
  ['lateral_water_hazard', 'water'],
  ['penalty_area', 'water'],
]);
const STREAM_TAG = /^(stream|river|ditch|drain|canal)$/;

const positionSchema = z.tuple(
  [z.number().min(-180).max(180), z.number().min(-90).max(90)],
  z.unknown(),
);
const pathSchema = z.array(positionSchema).min(2);
const ringsSchema = z.array(pathSchema.min(3)).min(1);
// Each yields the geometry's parts; a part is a list of paths.
const PARTS_SCHEMAS = new Map([
  ['LineString', pathSchema.transform((path) => [[path]])],
  ['MultiLineString', z.array(pathSchema.transform((path) => [path]))],
  ['Polygon', ringsSchema.transform((rings) => [rings])],
  ['MultiPolygon', z.array(ringsSchema)],
]);

function parseCollection(bytes) {
  if (bytes.length > LIMITS.geoJsonBytes) throw createSizeError(LIMITS.geoJsonBytes);
  const text = decodeText(bytes, EXPORT_ADVICE);
  if (!text.trim()) throw new ImportError('The file is empty.');
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new ImportError(`The file is not JSON (${cleanText(error.message)}). ${EXPORT_ADVICE}`);
  }
  if (Array.isArray(document?.features)) return document.features;
  const cause = document?.elements ? 'raw OpenStreetMap data' : 'not a GeoJSON FeatureCollection';
  throw new ImportError(`The file is ${cause}. ${EXPORT_ADVICE}`);
}

/** Some exporters nest the tags. A missing tag reads as an empty string. */
function createTagReader(feature) {
  const tags = { ...feature?.properties, ...feature?.properties?.tags };
  return (key) => (typeof tags[key] === 'object' ? '' : cleanText(String(tags[key] ?? '')));
}

function classifyFeature(readTag) {
  const readKeyword = (key) => readTag(key).toLowerCase();
  const isUnderground = !['', 'no'].includes(readKeyword('tunnel'));
  if (STREAM_TAG.test(readKeyword('waterway'))) return isUnderground ? undefined : 'stream';
  if (KINDS_BY_GOLF_TAG.has(readKeyword('golf'))) return KINDS_BY_GOLF_TAG.get(readKeyword('golf'));
  if (readKeyword('natural') === 'water') return 'water';
  return readKeyword('leisure') === 'golf_course' ? 'boundary' : undefined;
}

/** Returns the golf features that are lines or areas, each `{ id, kind, readTag, isArea, parts }`. */
export function parseFeatures(bytes, report) {
  return parseCollection(bytes).flatMap((feature, index) => {
    const readTag = createTagReader(feature);
    const kind = classifyFeature(readTag);
    const partsSchema = PARTS_SCHEMAS.get(feature?.geometry?.type);
    if (!kind || !partsSchema) return [];

    const id =
      readTag('@id') || (typeof feature.id === 'string' && feature.id) || `feature ${index + 1}`;
    const { success, data: parts } = partsSchema.safeParse(feature.geometry.coordinates);
    if (!success) {
      report.addError(
        `The ${kind} ${id} is not a line or outline of longitudes and latitudes in degrees (WGS 84).`,
      );
    }
    if (!parts?.length) return [];
    return { id, kind, readTag, isArea: feature.geometry.type.endsWith('Polygon'), parts };
  });
}
