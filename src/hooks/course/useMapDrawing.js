import { useMemo } from 'react';
import { buildDrawing } from '../../helpers/mapDrawing.helper.js';
import { createViewport } from '../../helpers/mapViewport.helper.js';
import { getMapBoxes, getMapHeight } from '../../styles/course/holeMap.styles.js';
import useLayoutSize from '../useLayoutSize.js';

/** The map's size, viewport and static drawing, memoised so that a GPS tick rebuilds none. */
const useMapDrawing = ({ layout, seed, isZoomed }) => {
  const { width, height } = useLayoutSize();
  return useMemo(() => {
    const size = { width, height: getMapHeight(height) };
    const boxes = getMapBoxes(size);
    const viewport = createViewport(layout, boxes.hole, isZoomed);
    return { size, boxes, viewport, drawing: buildDrawing({ layout, viewport, size, seed }) };
  }, [height, isZoomed, layout, seed, width]);
};

export default useMapDrawing;
