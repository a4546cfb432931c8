import { useMemo, useState } from 'react';
import { measureYards } from '../../../common/geometry.js';
import { getTodaysPin } from '../../golf/course/distances.js';
import { buildHoleLayout } from '../../golf/course/holeLayout.js';
import { measureYardages } from '../../golf/course/yardages.js';
import useNow from '../useNow.js';
import useGreenDistances from './useGreenDistances.js';

/** Every distance shown for a mapped hole. The calling component renders each second. */
const useYardageBook = (hole, teeName) => {
  const { fix, ...greenDistances } = useGreenDistances(hole);
  const pin = getTodaysPin(hole, useNow());
  const layout = useMemo(() => buildHoleLayout(hole), [hole]);
  const [tap, setTap] = useState(null);

  const target = tap?.holeNumber === hole.number ? tap.position : null;
  return {
    ...greenDistances,
    layout,
    pin,
    pinYards: pin && fix && measureYards(fix, pin),
    pinDepthYards: pin && measureYards(hole.green.front, pin),
    yardages: measureYardages({ hole, layout, fix, teeName, target }),
    changeTarget: (position) => setTap({ holeNumber: hole.number, position }),
  };
};

export default useYardageBook;
