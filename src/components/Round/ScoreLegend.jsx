import { View } from 'react-native';
import { SCORE_LEGEND } from '../../constants/round.constants.js';
import { styles } from '../../styles/round/grid.styles.js';
import AppText from '../AppText.jsx';
import ScoreMark from './ScoreMark.jsx';

const SAMPLE_PAR = 4;

const ScoreLegend = () => (
  <View style={styles.legend}>
    {SCORE_LEGEND.map(({ toPar, label }) => (
      <View key={label} style={styles.legendItem}>
        <ScoreMark strokes={SAMPLE_PAR + toPar} par={SAMPLE_PAR} size={14} isFigureHidden />
        <AppText variant="caption" color="inkSecondary">
          {label}
        </AppText>
      </View>
    ))}
    <AppText variant="caption" color="inkSecondary">
      – Pick-up
    </AppText>
  </View>
);

export default ScoreLegend;
