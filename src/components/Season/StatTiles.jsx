import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/statTiles.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';

/** Figures side by side, or stacked when text is large. */
const StatTiles = ({ tiles }) => {
  const { isLargeText } = useLayoutSize();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {tiles.map(({ value, label, caption }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}, ${caption}`}
          style={[styles.tile, !isLargeText && layoutStyles.fill]}
        >
          <AppText variant="figureSmall" color="accent">
            {value}
          </AppText>
          <AppText variant="captionStrong" color="inkSecondary">
            {label}
          </AppText>
          <AppText variant="caption" color="inkMuted">
            {caption}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

StatTiles.propTypes = {
  tiles: PropTypes.arrayOf(
    PropTypes.shape({
      value: PropTypes.string.isRequired,
      label: PropTypes.string.isRequired,
      caption: PropTypes.string.isRequired,
    }),
  ).isRequired,
};

export default StatTiles;
