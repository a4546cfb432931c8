import PropTypes from 'prop-types';
import { View } from 'react-native';
import { holePropType, unitPropType } from '../../constants/coursePropTypes.constants.js';
import { formatLength } from '../../helpers/length.helper.js';
import useYardageBook from '../../hooks/course/useYardageBook.js';
import { styles } from '../../styles/course/holeGuide.styles.js';
import Footnote from '../Footnote.jsx';
import DistancePanel from './DistancePanel.jsx';
import HazardList from './HazardList.jsx';
import HoleMap from './map/HoleMap.jsx';

/** The live part of the guide. `children` sit under the map and do not render with the GPS tick. */
const YardageBook = ({ hole, teeName, unit, children }) => {
  const book = useYardageBook(hole, teeName);
  const { sketchedParts } = book.layout;
  const panel = (
    <DistancePanel
      status={book.status}
      yards={book.yards}
      unit={unit}
      onOpenSettings={book.openSettings}
    />
  );
  return (
    <>
      <View style={styles.fullBleed}>
        <HoleMap
          key={hole.number}
          holeNumber={hole.number}
          layout={book.layout}
          yardages={book.yardages}
          pin={book.pin}
          unit={unit}
          panel={panel}
          onChangeTarget={book.changeTarget}
        />
      </View>
      {children}
      <HazardList yardages={book.yardages} unit={unit} />
      {book.yardages.hazards.length > 0 && (
        <Footnote>
          Hazards are measured to their dot on the map, which may not be the near edge.
        </Footnote>
      )}
      {book.pin && (
        <Footnote icon="flag-variant-outline">
          {`Today's pin is ${formatLength(book.pinDepthYards, unit)} from the front of the green.`}
        </Footnote>
      )}
      <Footnote icon="gesture-tap">Tap the map to measure to any spot.</Footnote>
      {sketchedParts.length > 0 && (
        <Footnote>{`The shape of the ${sketchedParts.join(' and ')} is only a sketch.`}</Footnote>
      )}
    </>
  );
};

YardageBook.propTypes = {
  hole: holePropType.isRequired,
  teeName: PropTypes.string,
  unit: unitPropType.isRequired,
  children: PropTypes.node,
};

export default YardageBook;
