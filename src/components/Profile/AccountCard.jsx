import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ROUTES } from '../../constants/routes.constants.js';
import useProfile from '../../hooks/profile/useProfile.js';
import ActionButton from '../ActionButton.jsx';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';

const AccountCard = ({ onSignIn }) => {
  const navigation = useNavigation();
  const { isSignedIn, isSynced } = useProfile();
  return (
    <RowCard>
      {isSignedIn ? (
        <DetailRow
          icon={isSynced ? 'account-check-outline' : 'cloud-upload-outline'}
          title="You're signed in"
          caption={
            isSynced
              ? 'The club has your latest details'
              : 'Saved here, and waiting to reach the club'
          }
        />
      ) : (
        <DetailRow
          icon="account-outline"
          title="You're not signed in"
          caption="Only booking needs it"
        >
          <ActionButton label="Sign in" mode="pill" onPress={onSignIn} />
        </DetailRow>
      )}
      <DetailRow
        icon="ticket-confirmation-outline"
        title="My Bookings"
        onPress={() => navigation.navigate(ROUTES.MY_BOOKINGS)}
      />
    </RowCard>
  );
};

AccountCard.propTypes = { onSignIn: PropTypes.func.isRequired };

export default AccountCard;
