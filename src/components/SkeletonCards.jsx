import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles.js';
import { styles } from '../styles/skeleton.styles.js';
import Card from './Card.jsx';

/** Stands where a list of cards will be: with a picture on top, or with a leading square. */
const SkeletonCards = ({ layout = 'row', count = layout === 'row' ? 5 : 2 }) => (
  <View accessible role="progressbar" aria-label="Loading" style={layoutStyles.stack}>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index} padding="none">
        {layout === 'picture' && <View style={[styles.fill, styles.picture]} />}
        <View style={styles.body}>
          {layout === 'row' && <View style={[styles.fill, styles.square]} />}
          <View style={styles.lines}>
            <View style={[styles.fill, styles.titleLine]} />
            <View style={[styles.fill, styles.textLine]} />
          </View>
        </View>
      </Card>
    ))}
  </View>
);

SkeletonCards.propTypes = { layout: PropTypes.oneOf(['row', 'picture']), count: PropTypes.number };

export default SkeletonCards;
