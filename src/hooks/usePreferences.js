import useStoredValue from './useStoredValue.js';

const DEFAULT_PREFERENCES = { distanceUnit: 'yards', teeName: null };

/** `distanceUnit` is 'yards' or 'metres'; `teeName` is the tee last chosen, if any. */
const usePreferences = () => {
  const { value, isLoading, updateValue } = useStoredValue('preferences', DEFAULT_PREFERENCES);
  const savePreferences = (changes) => updateValue((previous) => ({ ...previous, ...changes }));
  return { ...DEFAULT_PREFERENCES, ...value, isLoading, savePreferences };
};

export default usePreferences;
