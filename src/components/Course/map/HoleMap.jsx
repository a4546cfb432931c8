import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import {
  positionPropType,
  unitPropType,
  yardagesPropType,
} from '../../../constants/coursePropTypes.constants.js';
import { layOutMapLabels } from '../../../helpers/mapLabels.helper.js';
import { projectMarkers } from '../../../helpers/mapViewport.helper.js';
import useMapDrawing from '../../../hooks/course/useMapDrawing.js';
import { styles } from '../../../styles/course/holeMap.styles.js';
import IconAction from '../../IconAction.jsx';
import MapDrawing from './MapDrawing.jsx';
import MapLabel from './MapLabel.jsx';
import MapOverlay from './MapOverlay.jsx';
import OriginChip from './OriginChip.jsx';
import TapSurface from './TapSurface.jsx';

/** The hole to scale, with `panel` over its top left. A tap reports its position as the target. */
const HoleMap = ({ holeNumber, layout, yardages, pin, unit, panel, onChangeTarget }) => {
  const [isZoomed, setIsZoomed] = useState(false);
  const { size, boxes, viewport, drawing } = useMapDrawing({ layout, seed: holeNumber, isZoomed });
  const [panelHeight, setPanelHeight] = useState(boxes.panel.height);

  const markers = projectMarkers({ layout, viewport, yardages, pin });
  const controlBoxes = [{ ...boxes.panel, height: panelHeight }, boxes.chip, boxes.zoomButton];
  if (yardages.measurement) controlBoxes.push(boxes.clearButton);
  const labels = layOutMapLabels({ yardages, markers, viewport, size, controlBoxes, unit });

  return (
    <View style={[styles.map, size]}>
      <View aria-hidden>
        <MapDrawing drawing={drawing} />
        <MapOverlay
          size={size}
          markers={markers}
          labels={labels}
          isFromPlayer={yardages.isFromPlayer}
        />
        {labels.map(({ id, box, name, value, isMeasurement }) => (
          <MapLabel key={id} box={box} name={name} value={value} isMeasurement={isMeasurement} />
        ))}
      </View>
      <TapSurface
        label={`Map of hole ${holeNumber}`}
        onTap={(point) => onChangeTarget(viewport.findPosition(point))}
      />
      <View
        testID="distance-panel"
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={styles.panel}
      >
        {panel}
      </View>
      <OriginChip yardages={yardages} unit={unit} box={boxes.chip} />
      {yardages.measurement && (
        <IconAction
          mode="raised"
          icon="close"
          label="Clear measurement"
          onPress={() => onChangeTarget(null)}
          style={[styles.control, boxes.clearButton]}
        />
      )}
      <IconAction
        mode="raised"
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Show the whole hole' : 'Zoom to the green'}
        onPress={() => setIsZoomed(!isZoomed)}
        style={[styles.control, boxes.zoomButton]}
      />
    </View>
  );
};

HoleMap.propTypes = {
  holeNumber: PropTypes.number.isRequired,
  /** The result of buildHoleLayout. */
  layout: PropTypes.object.isRequired,
  yardages: yardagesPropType.isRequired,
  pin: positionPropType,
  unit: unitPropType.isRequired,
  panel: PropTypes.node.isRequired,
  onChangeTarget: PropTypes.func.isRequired,
};

export default HoleMap;
