import PropTypes from 'prop-types';
import { View } from 'react-native';
import { eventPropType } from '../../constants/eventPropTypes.constants.js';
import { toClubWallClock } from '../../helpers/clubTime.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/events/eventCard.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Badge from '../Badge.jsx';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';

/** An event in a list. With large text the date moves above the title, which needs the width. */
const EventCard = ({
  event,
  detail,
  badges,
  caption,
  isNew = false,
  isDimmed = false,
  onPress,
}) => {
  const { isLargeText } = useLayoutSize();
  const start = toClubWallClock(event.startsAt);
  const dateColor = isDimmed ? 'inkMuted' : 'accent';
  return (
    <Card padding="none" onPress={onPress} style={styles.card}>
      {!isLargeText && (
        <View style={styles.dateColumn}>
          <AppText variant="label" color="inkMuted">
            {start.format('ddd')}
          </AppText>
          <AppText variant="title" color={dateColor}>
            {start.format('D')}
          </AppText>
          <AppText variant="label" color="inkMuted">
            {start.format('MMM')}
          </AppText>
        </View>
      )}
      <View style={styles.body}>
        {isLargeText && (
          <AppText variant="label" color={dateColor}>
            {start.format('ddd D MMM')}
          </AppText>
        )}
        <AppText variant="bodyStrong">{event.title}</AppText>
        <AppText variant="small" color="inkSecondary">
          {[start.format('HH:mm'), detail].filter(Boolean).join(' · ')}
        </AppText>
        <View style={[layoutStyles.wrappingRow, styles.status]}>
          {isNew && <Badge label="New" tone="accent" icon="star-four-points" />}
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {caption ? (
            <AppText variant="caption" color="inkMuted" style={layoutStyles.shrink}>
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
      {!isLargeText && <Icon name="chevron-right" color="inkSecondary" />}
    </Card>
  );
};

EventCard.propTypes = {
  event: eventPropType.isRequired,
  detail: PropTypes.string,
  badges: PropTypes.arrayOf(PropTypes.shape(Badge.propTypes)).isRequired,
  caption: PropTypes.string,
  isNew: PropTypes.bool,
  isDimmed: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default EventCard;
