import PropTypes from 'prop-types';
import { buildPhoneUrl } from '../../helpers/contact.helper.js';
import useSystemLinks from '../../hooks/useSystemLinks.js';
import ActionButton from '../ActionButton.jsx';
import PinnedBar from '../PinnedBar.jsx';

const CallClubBar = ({ phone }) => {
  const { openUrl } = useSystemLinks();
  return (
    <PinnedBar isStacked>
      <ActionButton
        icon="phone-outline"
        label="Call the club"
        onPress={() => openUrl(buildPhoneUrl(phone))}
      />
    </PinnedBar>
  );
};

CallClubBar.propTypes = { phone: PropTypes.string.isRequired };

export default CallClubBar;
