// Fills a position input from the device's GPS.

const GOOD_ACCURACY_METRES = 5;
const USABLE_ACCURACY_METRES = 15;
const SAMPLING_DURATION_MS = 6000;
const FIRST_FIX_TIMEOUT_MS = 20_000;

/** The first fix is often coarse, so this samples until one is good or the time is up. */
function findBestFix() {
  return new Promise((resolve, reject) => {
    let bestFix = null;
    let samplingTimer;

    function finishWatch(error) {
      navigator.geolocation.clearWatch(watchId);
      clearTimeout(samplingTimer);
      if (bestFix) resolve(bestFix);
      else reject(error);
    }

    function handleFix({ coords }) {
      samplingTimer ??= setTimeout(finishWatch, SAMPLING_DURATION_MS);
      if (!bestFix || coords.accuracy <= bestFix.accuracy) bestFix = coords;
      if (coords.accuracy <= GOOD_ACCURACY_METRES) finishWatch();
    }

    const watchId = navigator.geolocation.watchPosition(handleFix, finishWatch, {
      enableHighAccuracy: true,
      timeout: FIRST_FIX_TIMEOUT_MS,
    });
  });
}

function describeFailure(error) {
  if (!window.isSecureContext) return 'Your position can be used only at an https:// address.';
  return error.code === GeolocationPositionError.PERMISSION_DENIED
    ? "Allow this site to use your location in the browser's settings, then try again."
    : 'Your position could not be found. Check that location is switched on, then try again.';
}

/** Resolves to a `message`, with `positionText` if the fix is usable. */
async function readPosition() {
  try {
    const { latitude, longitude, accuracy } = await findBestFix();
    const accuracyText = `${Math.max(1, Math.round(accuracy))} m`;
    if (accuracy > USABLE_ACCURACY_METRES) {
      return {
        message: `Too rough to use: good to only ${accuracyText}. Try a phone in the open, with precise location on.`,
      };
    }
    return {
      positionText: `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`,
      message: `Found to within ${accuracyText}.`,
    };
  } catch (error) {
    return { message: describeFailure(error) };
  }
}

document.addEventListener('click', async ({ target }) => {
  const button = target.closest('[data-locate]');
  if (!button || button.hasAttribute('aria-busy')) return;
  const container = button.closest('[data-position]');
  const input = container.querySelector('[data-position-input]');
  const status = container.querySelector('[data-position-status]');

  button.setAttribute('aria-busy', 'true');
  status.classList.remove('field-error');
  status.textContent = 'Stand still. Finding your position…';
  const { positionText, message } = await readPosition();
  button.removeAttribute('aria-busy');
  status.classList.toggle('field-error', !positionText);
  status.textContent = message;
  if (!positionText) return;

  input.value = positionText;
  input.dispatchEvent(new Event('input', { bubbles: true }));
  if (button.dataset.locate === 'submit') input.form.requestSubmit();
});
