import PropTypes from 'prop-types';
import { View } from 'react-native';
import { restaurantPropType } from '../../constants/dining.constants.js';
import { styles } from '../../styles/dining/restaurantCard.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import ClubImage from '../ClubImage.jsx';
import Icon from '../Icon.jsx';
import OpeningBadge from './OpeningBadge.jsx';

// Above this scale a long word is wider than the card on a small phone.
const MAX_NAME_SCALE = 1.6;

const RestaurantCard = ({ restaurant, onPress }) => (
  <Card padding="none" onPress={onPress} accessibilityHint="Opens the menu">
    <ClubImage
      url={restaurant.imageUrl}
      fallback={restaurant.fallbackPicture}
      style={styles.picture}
    />
    <View style={[layoutStyles.row, styles.body]}>
      <View style={styles.text}>
        <View style={layoutStyles.wrappingRow}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={MAX_NAME_SCALE}
            style={layoutStyles.shrink}
          >
            {restaurant.name}
          </AppText>
          <OpeningBadge status={restaurant.openingStatus} />
        </View>
        {restaurant.hoursText ? (
          <AppText variant="small" color="inkSecondary">
            {restaurant.hoursText}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" color="inkSecondary" />
    </View>
  </Card>
);

RestaurantCard.propTypes = {
  restaurant: restaurantPropType.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default RestaurantCard;
