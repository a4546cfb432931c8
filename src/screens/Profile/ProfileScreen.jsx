import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton.jsx';
import DetailRow from '../../components/DetailRow.jsx';
import DiscardGuard from '../../components/DiscardGuard.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import PinnedBar from '../../components/PinnedBar.jsx';
import AccountActions from '../../components/Profile/AccountActions.jsx';
import AccountCard from '../../components/Profile/AccountCard.jsx';
import PreferenceRows from '../../components/Profile/PreferenceRows.jsx';
import ProfileFields from '../../components/Profile/ProfileFields.jsx';
import SignInDialog from '../../components/Profile/SignInDialog.jsx';
import RowCard from '../../components/RowCard.jsx';
import SectionHeading from '../../components/SectionHeading.jsx';
import SkeletonCards from '../../components/SkeletonCards.jsx';
import TopBar from '../../components/TopBar.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import useProfile from '../../hooks/profile/useProfile.js';
import useProfileForm from '../../hooks/profile/useProfileForm.js';
import useSignIn from '../../hooks/profile/useSignIn.js';
import useToast from '../../hooks/useToast.js';

const ProfileScreen = () => {
  const navigation = useNavigation();
  const { isLoading, isSignedIn } = useProfile();
  const form = useProfileForm();
  const signIn = useSignIn();
  const { showSuccess } = useToast();

  return (
    <Page>
      <TopBar title="Profile" />
      <PageScroll endsAt={form.isDirty ? 'pinnedBar' : 'screenEdge'}>
        {isLoading ? (
          <SkeletonCards count={3} />
        ) : (
          <>
            <AccountCard onSignIn={() => form.saveForm(signIn.requireSignIn)} />
            <SectionHeading title="Your details" />
            <ProfileFields control={form.control} isSignedIn={isSignedIn} />
            <SectionHeading title="Preferences" />
            <PreferenceRows />
            <RowCard>
              <DetailRow
                icon="shield-check-outline"
                title="Privacy"
                caption="What the club sees, and what stays here"
                onPress={() => navigation.navigate(ROUTES.PRIVACY)}
              />
            </RowCard>
            {isSignedIn && (
              <AccountActions hasUnsavedInput={form.isDirty} onSignedOut={form.resetForm} />
            )}
          </>
        )}
      </PageScroll>
      {form.isDirty && (
        <PinnedBar isStacked>
          <ActionButton
            label="Save"
            onPress={() => form.saveForm(() => showSuccess('Details saved'))}
          />
        </PinnedBar>
      )}
      <SignInDialog signIn={signIn} />
      <DiscardGuard
        hasUnsavedInput={form.isDirty}
        title="Discard your changes?"
        message="Your details will stay as they were."
      />
    </Page>
  );
};

export default ProfileScreen;
