import { Platform } from 'react-native';
import DetailRow from '../../components/DetailRow.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import HeroPage from '../../components/HeroPage.jsx';
import CallClubBar from '../../components/Home/CallClubBar.jsx';
import CourseStatusLine from '../../components/Home/CourseStatusLine.jsx';
import PageTitle from '../../components/PageTitle.jsx';
import Paragraphs from '../../components/Paragraphs.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import RowCard from '../../components/RowCard.jsx';
import SectionHeading from '../../components/SectionHeading.jsx';
import { buildMapsUrl, buildPhoneUrl } from '../../helpers/contact.helper.js';
import useClub from '../../hooks/useClub.js';
import useSystemLinks from '../../hooks/useSystemLinks.js';

const BAR_TITLE = 'About the club';
const MISSING_STATE = {
  title: 'No club details yet',
  message: "The club hasn't published its details. Check again soon.",
};

const ClubScreen = () => {
  const { query, club, courseStatus } = useClub();
  const { openUrl } = useSystemLinks();
  if (!club?.name) {
    return (
      <RecordGate
        barTitle={BAR_TITLE}
        query={query}
        subject="the club's details"
        illustration="club"
        skeletonLayout="picture"
        missingState={MISSING_STATE}
      />
    );
  }

  const contacts = [
    {
      icon: 'map-marker-outline',
      title: club.address,
      caption: 'Open in maps',
      url: buildMapsUrl(club, Platform.OS),
    },
    {
      icon: 'phone-outline',
      title: club.phone,
      caption: 'Tap to call',
      url: buildPhoneUrl(club.phone),
    },
    {
      icon: 'email-outline',
      title: club.email,
      caption: 'Send an e-mail',
      url: `mailto:${club.email}`,
    },
  ].filter(({ title }) => title);

  return (
    <HeroPage
      barTitle={BAR_TITLE}
      imageUrl={club.imageUrl}
      fallback="club"
      footer={club.phone ? <CallClubBar phone={club.phone} /> : null}
    >
      <PageTitle title={club.name} />
      {courseStatus && <CourseStatusLine {...courseStatus} />}
      <FreshnessNotice query={query} />
      {contacts.length > 0 && (
        <RowCard>
          {contacts.map(({ url, ...rowProps }) => (
            <DetailRow key={url} onPress={() => openUrl(url)} {...rowProps} />
          ))}
        </RowCard>
      )}
      {club.visitorNotes ? (
        <>
          <SectionHeading title="For visitors" />
          <Paragraphs text={club.visitorNotes} />
        </>
      ) : null}
    </HeroPage>
  );
};

export default ClubScreen;
