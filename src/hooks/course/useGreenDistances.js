import { getDistanceStatus, measureGreen } from '../../golf/course/distances.js';
import useCapabilities from '../useCapabilities.js';
import useSystemLinks from '../useSystemLinks.js';
import useLocationReading from './useLocationReading.js';

/**
 * Live `yards` to the front, centre and back of the green, and the `fix` they are measured from;
 * both are null unless `status` is 'live'. The calling component renders each second.
 */
const useGreenDistances = (hole) => {
  const { location } = useCapabilities();
  const { openSettings } = useSystemLinks();
  const reading = useLocationReading(Boolean(hole?.green));

  const status = getDistanceStatus(hole, reading);
  const fix = status === 'live' ? reading.fix : null;
  const openServiceSettings = () => location.openServiceSettings().catch(openSettings);
  return {
    status,
    fix,
    yards: fix && measureGreen(fix, hole.green),
    openSettings: status === 'switchedOff' ? openServiceSettings : openSettings,
  };
};

export default useGreenDistances;
