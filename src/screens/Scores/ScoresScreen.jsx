import { lazy, Suspense } from 'react';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import SkeletonCards from '../../components/SkeletonCards.jsx';
import TabHeading from '../../components/TabHeading.jsx';

// The list brings gesture-handler and Reanimated, which no other screen needs.
const SeasonList = lazy(() => import('../../components/Season/SeasonList.jsx'));

const ScoresScreen = () => (
  <Page>
    <Suspense
      fallback={
        <PageScroll endsAt="tabBar">
          <TabHeading eyebrow="Your scores" title="Season" />
          <SkeletonCards />
        </PageScroll>
      }
    >
      <SeasonList />
    </Suspense>
  </Page>
);

export default ScoresScreen;
