import { View } from 'react-native';
import { restaurantPropType } from '../../constants/dining.constants.js';
import { toClubWallClock } from '../../helpers/clubTime.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles, THUMBNAIL_SOURCE_WIDTH } from '../../styles/dining/menu.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import ClubImage from '../ClubImage.jsx';
import PageTitle from '../PageTitle.jsx';
import OpeningBadge from './OpeningBadge.jsx';

const MenuHeader = ({ restaurant }) => {
  const { isNarrow, isLargeText } = useLayoutSize();
  return (
    <View style={layoutStyles.row}>
      <View style={styles.headerText}>
        <PageTitle title={restaurant.name} />
        {restaurant.hoursText ? (
          <AppText variant="small" color="inkSecondary">
            {restaurant.hoursText}
          </AppText>
        ) : null}
        <View style={layoutStyles.wrappingRow}>
          <AppText variant="caption" color="inkMuted" style={layoutStyles.shrink}>
            Updated {toClubWallClock(restaurant.menuUpdatedAt).format('D MMMM YYYY')}
          </AppText>
          <OpeningBadge status={restaurant.openingStatus} />
        </View>
      </View>
      {!isNarrow && !isLargeText && (
        <ClubImage
          url={restaurant.imageUrl}
          fallback={restaurant.fallbackPicture}
          width={THUMBNAIL_SOURCE_WIDTH}
          style={styles.thumbnail}
        />
      )}
    </View>
  );
};

MenuHeader.propTypes = { restaurant: restaurantPropType.isRequired };

export default MenuHeader;
