import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// The screen staying on is a convenience: Android rejects when there is no current activity.
const ignoreFailure = () => {};

/** The screen stays on while any `tag` is active. */
export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreFailure),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreFailure),
};
