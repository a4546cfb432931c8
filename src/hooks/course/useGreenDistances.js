import { getDistanceStatus, getTodaysPin, measureGreen } from '../../golf/course/distances.js';
import useCapabilities from '../useCapabilities.js';
import useNow from '../useNow.js';
import useSystemLinks from '../useSystemLinks.js';
import useLocationReading from './useLocationReading.js';

/**
 * Live `yards` to the green's front, centre, back and today's `pin`, and the `fix` they run from;
 * both are null unless `status` is 'live'. The calling component renders each second.
 */
const useGreenDistances = (hole) => {
  const { location } = useCapabilities();
  const { openSettings } = useSystemLinks();
  const reading = useLocationReading(Boolean(hole?.green));
  const pin = getTodaysPin(hole, useNow());

  const status = getDistanceStatus(hole, reading);
  const fix = status === 'live' ? reading.fix : null;
  const openServiceSettings = () => location.openServiceSettings().catch(openSettings);
  return {
    status,
    fix,
    pin,
    yards: fix && measureGreen(fix, hole.green, pin),
    openSettings: status === 'switchedOff' ? openServiceSettings : openSettings,
  };
};

export default useGreenDistances;
