import { IMAGE_MIME_TYPES, storeImage } from '../../media/images.js';
import { describeSizeLimit, formatMegabytes, MediaError } from '../../media/mediaFiles.js';
import { storeVideo, VIDEO_MIME_TYPES } from '../../media/videos.js';
import { MAX_BYTES_BY_INPUT } from './uploadStorage.js';

const MEDIA_KINDS = {
  image: { storeFile: storeImage, mimeTypes: IMAGE_MIME_TYPES, formats: 'JPEG, PNG or WebP' },
  video: { storeFile: storeVideo, mimeTypes: VIDEO_MIME_TYPES, formats: 'MP4 or MOV' },
};

/** What the template needs for the file input of an image or video field. */
export function describeMediaInput(kind) {
  const { mimeTypes, formats } = MEDIA_KINDS[kind];
  const maxBytes = MAX_BYTES_BY_INPUT[kind];
  return {
    accept: mimeTypes.join(','),
    maxBytes,
    limitMessage: describeSizeLimit(maxBytes),
    hint: `${formats}, up to ${formatMegabytes(maxBytes)}.`,
  };
}

/** Stores the uploaded picture and video. Resolves to `{ url }` or `{ error }` by kind. */
export async function storeMediaUploads(mediaDirectory, uploads) {
  const results = {};
  for (const [kind, { storeFile }] of Object.entries(MEDIA_KINDS)) {
    const upload = uploads[kind];
    if (!upload) continue;
    try {
      if (upload.error) throw new MediaError(upload.error);
      results[kind] = { url: await storeFile(mediaDirectory, upload.path) };
    } catch (error) {
      if (!(error instanceof MediaError)) throw error;
      results[kind] = { error: error.message };
    }
  }
  return results;
}
