import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/home/actionTile.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';

const ActionTile = ({ icon, label, onPress }) => {
  const { isLargeText } = useLayoutSize();
  return (
    <Card onPress={onPress} style={[styles.tile, isLargeText && styles.fullWidth]}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} color="accent" />
      </View>
      <AppText variant="smallStrong" style={layoutStyles.fill}>
        {label}
      </AppText>
    </Card>
  );
};

ActionTile.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default ActionTile;
