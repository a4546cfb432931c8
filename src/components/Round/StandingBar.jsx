import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/standingBar.styles.js';
import AppText from '../AppText.jsx';
import IconAction from '../IconAction.jsx';
import Touchable from '../Touchable.jsx';
import SideBadge from './SideBadge.jsx';

const StandingBar = ({ text, caption, leader, canConcede, onOpenDialog }) => (
  <View style={styles.bar}>
    <View style={[layoutStyles.row, styles.standing]}>
      {leader && <SideBadge side={leader} />}
      <View role="status" aria-live="polite" style={layoutStyles.fill}>
        <AppText variant="smallStrong">{text}</AppText>
        {caption && (
          <AppText variant="caption" color="sandInk">
            {caption}
          </AppText>
        )}
      </View>
    </View>
    <View style={styles.actions}>
      {canConcede && (
        <Touchable onPress={() => onOpenDialog({ name: 'concede' })} style={styles.concede}>
          <AppText variant="smallStrong" color="accent">
            Concede
          </AppText>
        </Touchable>
      )}
      <IconAction
        icon="dots-horizontal"
        label="Round options"
        color="sandInk"
        onPress={() => onOpenDialog({ name: 'options' })}
      />
    </View>
  </View>
);

StandingBar.propTypes = {
  text: PropTypes.string.isRequired,
  caption: PropTypes.string,
  leader: PropTypes.string,
  canConcede: PropTypes.bool.isRequired,
  onOpenDialog: PropTypes.func.isRequired,
};

export default memo(StandingBar);
