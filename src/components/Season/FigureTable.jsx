import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/seasonStats.styles.js';
import AppText from '../AppText.jsx';
import RowCard from '../RowCard.jsx';

// Above this scale a long surname is wider than a small phone.
const MAX_TITLE_SCALE = 1.7;

const formatCellLabel = (title, heading, { value, caption }) =>
  [`${title}, ${heading}: ${value}`, caption].filter(Boolean).join(', ');

/** Each row has one cell for each of `headings`. With large text the cells go under the title. */
const FigureTable = ({ headings, rows }) => {
  const { isLargeText } = useLayoutSize();
  const cellsStyle = [styles.tableCells, isLargeText && styles.fullWidth];
  return (
    <RowCard>
      <View aria-hidden style={[layoutStyles.wrappingRow, styles.tableRow, styles.tableHeadingRow]}>
        <View style={styles.tableTitle} />
        <View style={cellsStyle}>
          {headings.map((heading) => (
            <View key={heading} style={styles.tableCell}>
              <AppText variant="captionStrong" color="inkMuted">
                {heading}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      {rows.map(({ title, badge, cells }, rowIndex) => (
        <View key={rowIndex} style={[layoutStyles.wrappingRow, styles.tableRow]}>
          <View accessible style={styles.tableTitle}>
            <AppText
              variant="smallStrong"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.tableTitleText}
            >
              {title}
            </AppText>
            {badge}
          </View>
          <View style={cellsStyle}>
            {cells.map((cell, index) => (
              <View
                key={headings[index]}
                accessible
                role="group"
                aria-label={formatCellLabel(title, headings[index], cell)}
                style={styles.tableCell}
              >
                <AppText variant="heading" color={index === 0 ? 'accent' : 'inkSecondary'}>
                  {cell.value}
                </AppText>
                {cell.caption ? (
                  <AppText variant="caption" color="inkMuted" align="center">
                    {cell.caption}
                  </AppText>
                ) : null}
              </View>
            ))}
          </View>
        </View>
      ))}
    </RowCard>
  );
};

FigureTable.propTypes = {
  headings: PropTypes.arrayOf(PropTypes.string).isRequired,
  rows: PropTypes.arrayOf(
    PropTypes.shape({
      title: PropTypes.string.isRequired,
      badge: PropTypes.node,
      cells: PropTypes.arrayOf(
        PropTypes.shape({ value: PropTypes.node.isRequired, caption: PropTypes.string }),
      ).isRequired,
    }),
  ).isRequired,
};

export default FigureTable;
