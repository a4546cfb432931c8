import PropTypes from 'prop-types';
import useProfile from '../../hooks/profile/useProfile.js';
import useSignIn from '../../hooks/profile/useSignIn.js';
import Page from '../Page.jsx';
import PageScroll from '../PageScroll.jsx';
import StateCard from '../StateCard.jsx';
import TopBar from '../TopBar.jsx';
import SignInDialog from './SignInDialog.jsx';

/** Renders `children` for a signed-in guest, and a page that offers sign-in to anyone else. */
const SignInGate = ({ barTitle, children }) => {
  const { isLoading, isSignedIn } = useProfile();
  const signIn = useSignIn();
  return (
    <>
      {isLoading || isSignedIn ? (
        children
      ) : (
        <Page>
          <TopBar title={barTitle} />
          <PageScroll>
            <StateCard
              illustration="club"
              title="Sign in to see your bookings"
              message="Use the e-mail address that you booked with."
              action={{ label: 'Sign in', onPress: () => signIn.requireSignIn() }}
            />
          </PageScroll>
        </Page>
      )}
      <SignInDialog signIn={signIn} />
    </>
  );
};

SignInGate.propTypes = {
  barTitle: PropTypes.string.isRequired,
  children: PropTypes.node.isRequired,
};

export default SignInGate;
