import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cachedQueryPropType } from '../constants/propTypes.constants.js';
import { HERO_HEIGHT, styles } from '../styles/heroPage.styles.js';
import { sizes } from '../theme/index.js';
import BackButton from './BackButton.jsx';
import ClubImage from './ClubImage.jsx';
import Page from './Page.jsx';
import PageScroll from './PageScroll.jsx';
import TopBar from './TopBar.jsx';

/** A detail page under a full-width picture. A solid bar takes over when the picture scrolls off. */
const HeroPage = ({ barTitle, imageUrl, fallback, query, footer, children }) => {
  const insets = useSafeAreaInsets();
  const [isPictureVisible, setIsPictureVisible] = useState(true);
  const handleScroll = ({ nativeEvent }) =>
    setIsPictureVisible(nativeEvent.contentOffset.y < HERO_HEIGHT - sizes.touchTarget);

  return (
    <Page isUnderStatusBar>
      {isPictureVisible ? (
        <>
          <View style={[styles.statusBarScrim, { height: insets.top }]} />
          <BackButton mode="raised" style={[styles.floatingBack, { top: insets.top }]} />
        </>
      ) : (
        <View style={[styles.solidBar, { paddingTop: insets.top }]}>
          <TopBar title={barTitle} />
        </View>
      )}
      <PageScroll
        endsAt={footer ? 'pinnedBar' : 'screenEdge'}
        query={query}
        onScroll={handleScroll}
        scrollEventThrottle={32}
      >
        <ClubImage
          url={imageUrl}
          fallback={fallback}
          style={[styles.picture, { height: HERO_HEIGHT + insets.top }]}
        />
        {children}
      </PageScroll>
      {footer}
    </Page>
  );
};

HeroPage.propTypes = {
  barTitle: PropTypes.string.isRequired,
  imageUrl: PropTypes.string,
  fallback: PropTypes.string.isRequired,
  query: cachedQueryPropType,
  footer: PropTypes.node,
  children: PropTypes.node.isRequired,
};

export default HeroPage;
