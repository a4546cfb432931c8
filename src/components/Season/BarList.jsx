import PropTypes from 'prop-types';
import { View } from 'react-native';
import { getBarExtents } from '../../helpers/seasonChart.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/barList.styles.js';
import { colors } from '../../theme/index.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';

/** Horizontal bars on one scale. With large text each bar goes under its texts. */
const BarList = ({ rows, labelWidth, captionWidth }) => {
  const { fontScale, isLargeText } = useLayoutSize();
  const extents = getBarExtents(rows.map(({ amount }) => amount));
  const getColumnStyle = (width) =>
    isLargeText ? layoutStyles.shrink : { width: width * fontScale };

  return (
    <Card style={styles.rows}>
      {rows.map(({ label, value, caption, color }, index) => {
        const bar = (
          <View style={[styles.track, isLargeText && styles.fullTrack]}>
            <View style={[styles.bar, extents[index], { backgroundColor: colors[color] }]} />
          </View>
        );
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}, ${caption}`}
            style={layoutStyles.wrappingRow}
          >
            <AppText variant="small" style={getColumnStyle(labelWidth)}>
              {label}
            </AppText>
            {!isLargeText && bar}
            <AppText variant="smallStrong" align="right" style={styles.value}>
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="inkMuted"
              align="right"
              style={getColumnStyle(captionWidth)}
            >
              {caption}
            </AppText>
            {isLargeText && bar}
          </View>
        );
      })}
    </Card>
  );
};

BarList.propTypes = {
  rows: PropTypes.arrayOf(
    PropTypes.shape({
      label: PropTypes.string.isRequired,
      amount: PropTypes.number.isRequired,
      value: PropTypes.string.isRequired,
      caption: PropTypes.string.isRequired,
      color: PropTypes.oneOf(Object.keys(colors)).isRequired,
    }),
  ).isRequired,
  labelWidth: PropTypes.number.isRequired,
  captionWidth: PropTypes.number.isRequired,
};

export default BarList;
