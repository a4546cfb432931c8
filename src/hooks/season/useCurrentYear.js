import dayjs from 'dayjs';
import useNow from '../useNow.js';

// useNow also updates on each return to the app, which is how a new year is normally noticed.
const UPDATE_INTERVAL_MS = 3_600_000;

/** The calendar year on this phone. */
const useCurrentYear = () => dayjs(useNow(UPDATE_INTERVAL_MS)).year();

export default useCurrentYear;
