import { useMemo, useState } from 'react';
import { buildHoleLayout } from '../../golf/course/holeLayout.js';
import { measurePinDepth, measureYardages } from '../../golf/course/yardages.js';
import useGreenDistances from './useGreenDistances.js';

/** Every distance shown for a mapped hole. The calling component renders each second. */
const useYardageBook = (hole, teeName) => {
  const { fix, pin, ...greenDistances } = useGreenDistances(hole);
  const layout = useMemo(() => buildHoleLayout(hole), [hole]);
  const [tap, setTap] = useState(null);

  const target = tap?.holeNumber === hole.number ? tap.position : null;
  return {
    ...greenDistances,
    layout,
    pin,
    pinDepthYards: pin && measurePinDepth(pin, layout),
    yardages: measureYardages({ hole, layout, fix, teeName, target }),
    changeTarget: (position) => setTap({ holeNumber: hole.number, position }),
  };
};

export default useYardageBook;
