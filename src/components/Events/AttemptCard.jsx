import PropTypes from 'prop-types';
import { View } from 'react-native';
import { attemptPropType } from '../../constants/eventPropTypes.constants.js';
import { ATTEMPT_NOTICES } from '../../helpers/refusal.helper.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Notice from '../Notice.jsx';

const AttemptCard = ({ attempt, onOpenEvent, onDismiss }) => (
  <Card style={layoutStyles.stack}>
    <View>
      <AppText variant="bodyStrong">{attempt.eventTitle}</AppText>
      <AppText variant="small" color="inkSecondary">
        Party of {attempt.partySize}
      </AppText>
    </View>
    <Notice {...ATTEMPT_NOTICES[attempt.status]} />
    <View style={layoutStyles.wrappingRow}>
      <ActionButton label="Open event" mode="pill" onPress={onOpenEvent} />
      {attempt.status === 'notReceived' && (
        <ActionButton label="Dismiss" mode="pill" onPress={onDismiss} />
      )}
    </View>
  </Card>
);

AttemptCard.propTypes = {
  attempt: attemptPropType.isRequired,
  onOpenEvent: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default AttemptCard;
