import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { capitalise } from '../../helpers/text.helper.js';
import { styles } from '../../styles/dining/menu.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Badge from '../Badge.jsx';

const MEAT_FREE_TAGS = ['vegetarian', 'vegan'];

const DishRow = ({ name, description, priceText, dietaryTags }) => (
  <View accessible style={styles.dish}>
    <View style={styles.dishHeading}>
      <AppText variant="smallStrong" style={styles.dishName}>
        {name}
      </AppText>
      <AppText variant="smallStrong" style={layoutStyles.shrink}>
        {priceText}
      </AppText>
    </View>
    {description ? (
      <AppText variant="small" color="inkSecondary">
        {description}
      </AppText>
    ) : null}
    {dietaryTags.length > 0 && (
      <View style={styles.tags}>
        {dietaryTags.map((tag) => (
          <Badge
            key={tag}
            label={capitalise(tag)}
            tone={MEAT_FREE_TAGS.includes(tag) ? 'accent' : 'sand'}
          />
        ))}
      </View>
    )}
  </View>
);

DishRow.propTypes = {
  name: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
  priceText: PropTypes.string.isRequired,
  dietaryTags: PropTypes.arrayOf(PropTypes.string).isRequired,
};

export default memo(DishRow);
