import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/round/figureStrip.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';

/** A titled row of up to four figures; two to a row with large text. */
const FigureStrip = ({ title, items }) => {
  const { isLargeText, isNarrow } = useLayoutSize();
  const isTitleAbove = isLargeText || isNarrow;
  return (
    <Card role="group" aria-label={title} style={styles.strip}>
      <AppText variant="smallStrong" style={isTitleAbove ? styles.titleAbove : styles.titleBeside}>
        {title}
      </AppText>
      {items.map(({ key, label, figure, captions }) => (
        <View
          key={key}
          accessible
          style={[styles.item, !isTitleAbove && styles.divided, isLargeText && styles.halfWidth]}
        >
          {label && (
            <AppText variant="captionStrong" color="inkSecondary" align="center" numberOfLines={1}>
              {label}
            </AppText>
          )}
          <AppText variant="figureSmall" align="center">
            {figure}
          </AppText>
          {captions.map((caption) => (
            <AppText key={caption} variant="caption" color="inkSecondary" align="center">
              {caption}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
};

FigureStrip.propTypes = {
  title: PropTypes.string.isRequired,
  items: PropTypes.arrayOf(
    PropTypes.shape({
      key: PropTypes.string.isRequired,
      label: PropTypes.string,
      figure: PropTypes.string.isRequired,
      captions: PropTypes.arrayOf(PropTypes.string).isRequired,
    }),
  ).isRequired,
};

export default FigureStrip;
