import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import useFigureScale from '../../hooks/round/useFigureScale.js';
import { getScaledGridStyles, styles } from '../../styles/round/grid.styles.js';
import Card from '../Card.jsx';
import GridCell from './GridCell.jsx';
import GridHoleHeading from './GridHoleHeading.jsx';
import GridText from './GridText.jsx';

const PLAYER_TEXT = { variant: 'smallStrong', color: 'ink' };
const DETAIL_TEXT = { variant: 'captionStrong', color: 'inkSecondary' };
const getTextProps = (row) => (row.kind === 'strokes' ? PLAYER_TEXT : DETAIL_TEXT);

/** Nine holes and their total. Where they do not fit, they scroll sideways beside the names. */
const NineGrid = ({ nine, rows, onOpenHole, onOpenDialog }) => {
  const scale = useFigureScale();
  const scaled = getScaledGridStyles(scale);
  const getRowStyle = (kind) => [styles.row, styles[kind], scaled.rows[kind]];
  return (
    <Card padding="none" style={styles.grid}>
      <View style={scaled.nameColumn}>
        <View style={[getRowStyle('heading'), styles.name]}>
          <GridText color="onAccent">Hole</GridText>
        </View>
        {rows.map((row) => (
          <View key={row.key} style={[getRowStyle(row.kind), styles.name]}>
            <GridText {...getTextProps(row)}>{row.shortLabel}</GridText>
          </View>
        ))}
      </View>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.holeColumns, scaled.holeColumns]}>
          <View style={getRowStyle('heading')}>
            {nine.holeNumbers.map((hole) => (
              <GridHoleHeading key={hole} hole={hole} onOpenHole={onOpenHole} />
            ))}
            <View style={[styles.total, scaled.total]}>
              <GridText color="onAccent">{nine.label}</GridText>
            </View>
          </View>
          {rows.map((row) => (
            <View key={row.key} style={getRowStyle(row.kind)}>
              {nine.holeNumbers.map((hole) => (
                <GridCell
                  key={hole}
                  row={row}
                  hole={hole}
                  scale={scale}
                  onOpenDialog={onOpenDialog}
                />
              ))}
              <View style={[styles.total, styles.tinted, scaled.total]}>
                <GridText {...getTextProps(row)}>{row.totals[nine.key]}</GridText>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
};

NineGrid.propTypes = {
  nine: PropTypes.shape({
    key: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    holeNumbers: PropTypes.arrayOf(PropTypes.number).isRequired,
  }).isRequired,
  rows: PropTypes.arrayOf(PropTypes.object).isRequired,
  onOpenHole: PropTypes.func,
  onOpenDialog: PropTypes.func,
};

export default NineGrid;
