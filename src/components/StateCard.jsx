import PropTypes from 'prop-types';
import { styles } from '../styles/stateCard.styles.js';
import ActionButton from './ActionButton.jsx';
import AppText from './AppText.jsx';
import Card from './Card.jsx';
import Illustration from './Illustration.jsx';

// The links drawings have their flag and lighthouse on the right.
const FOCAL_POINTS = { dunes: 'right', dusk: 'right' };

/** An empty or failed state: a round picture, what happened, and what to do next. */
const StateCard = ({ illustration = 'dunes', title, message, action }) => (
  <Card style={styles.card}>
    <Illustration
      name={illustration}
      contentPosition={FOCAL_POINTS[illustration]}
      style={styles.picture}
    />
    <AppText role="heading" variant="titleSmall" align="center">
      {title}
    </AppText>
    <AppText variant="small" color="inkSecondary" align="center">
      {message}
    </AppText>
    {action && <ActionButton style={styles.action} {...action} />}
  </Card>
);

StateCard.propTypes = {
  illustration: PropTypes.string,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  action: PropTypes.shape(ActionButton.propTypes),
};

export default StateCard;
