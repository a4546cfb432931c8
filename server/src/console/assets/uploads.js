// Refuses an oversized file before it is sent, previews a chosen one, and takes a flyover's poster.

const POSTER_TIME_SECONDS = 1;
const POSTER_FILE_NAME = 'frame-from-flyover.jpg';

function showPreview(input, file) {
  const preview = input.closest('.field').querySelector('[data-media-preview]');
  if (!preview) return null;
  const isVideo = input.name === 'video';
  const element = document.createElement(isVideo ? 'video' : 'img');
  Object.assign(
    element,
    isVideo ? { controls: true, muted: true, playsInline: true } : { alt: '' },
  );
  element.src = URL.createObjectURL(file);
  preview.replaceChildren(element);
  return element;
}

const waitForEvent = (target, type) =>
  new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));

async function captureFrame(video) {
  await waitForEvent(video, 'loadedmetadata');
  video.currentTime = Math.min(POSTER_TIME_SECONDS, video.duration / 2);
  await waitForEvent(video, 'seeked');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  return new File([blob], POSTER_FILE_NAME, { type: blob.type });
}

/** The server has no video decoder, so the browser supplies the poster unless staff chose one. */
async function fillPoster(posterInput, video) {
  const frame = await captureFrame(video);
  const [chosenFile] = posterInput.files;
  if (chosenFile && chosenFile.name !== POSTER_FILE_NAME) return;
  const transfer = new DataTransfer();
  transfer.items.add(frame);
  posterInput.files = transfer.files;
  showPreview(posterInput, frame);
}

document.addEventListener('change', ({ target: input }) => {
  const file = input.matches('[data-max-bytes]') && input.files[0];
  if (!file) return;
  const isTooLarge = file.size > Number(input.dataset.maxBytes);
  const errorElement = input.closest('.field').querySelector('.field-error');
  errorElement.textContent = isTooLarge ? input.dataset.limitMessage : '';
  if (isTooLarge) {
    input.value = '';
    return;
  }
  const previewElement = showPreview(input, file);
  const posterInput = input.form.elements.image;
  if (input.name === 'video' && posterInput) fillPoster(posterInput, previewElement);
});
