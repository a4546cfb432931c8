import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import ContentGate from '../../components/ContentGate.jsx';
import TipCard from '../../components/Course/TipCard.jsx';
import TipFilter from '../../components/Course/TipFilter.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import { HOLE_NUMBERS } from '../../golf/course/courseCard.js';
import useTips from '../../hooks/course/useTips.js';
import useClubContent from '../../hooks/useClubContent.js';
import usePageScrollProps from '../../hooks/usePageScrollProps.jsx';
import { layoutStyles } from '../../styles/layout.styles.js';

const EMPTY_TITLES = { all: 'No tips yet', general: 'No general tips yet' };

const ProTipsScreen = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [filter, setFilter] = useState(
    HOLE_NUMBERS.includes(params?.holeNumber) ? params.holeNumber : 'all',
  );
  const { query, tips } = useTips(filter);
  const { data: holes } = useClubContent('holes');
  const pageScrollProps = usePageScrollProps({ query });

  const emptyState = {
    title: EMPTY_TITLES[filter] ?? `No tips for hole ${filter} yet`,
    message: "The club professional's advice will appear here.",
  };
  // During a round, `params` carries its id and tee on to the next guide.
  const openHole = (holeNumber) =>
    navigation.navigate(ROUTES.HOLE_GUIDE, { ...params, holeNumber });
  const renderTip = ({ item: tip, index }) => (
    <TipCard
      tip={tip}
      hole={holes?.find(({ number }) => number === tip.holeNumber)}
      isFeatured={index === 0}
      onOpenHole={openHole}
    />
  );

  return (
    <Page>
      <TopBar title="Pro tips" />
      <FlatList
        {...pageScrollProps}
        data={tips}
        renderItem={renderTip}
        ListHeaderComponent={
          <View style={layoutStyles.stack}>
            <FreshnessNotice query={query} />
            {query.data?.length > 0 && <TipFilter value={filter} onChange={setFilter} />}
          </View>
        }
        ListEmptyComponent={
          <ContentGate
            query={query}
            subject="the tips"
            illustration="bag"
            emptyState={emptyState}
          />
        }
      />
    </Page>
  );
};

export default ProTipsScreen;
