import PropTypes from 'prop-types';
import { cachedQueryPropType } from '../constants/propTypes.constants.js';
import ContentGate from './ContentGate.jsx';
import FreshnessNotice from './FreshnessNotice.jsx';
import Page from './Page.jsx';
import PageScroll from './PageScroll.jsx';
import TopBar from './TopBar.jsx';

/** The whole page of a detail screen whose record is loading, unreachable or gone. */
const RecordGate = ({ barTitle, query, missingState, ...gateProps }) => (
  <Page>
    <TopBar title={barTitle} />
    <PageScroll query={query}>
      <FreshnessNotice query={query} />
      <ContentGate query={query} emptyState={missingState} {...gateProps} />
    </PageScroll>
  </Page>
);

RecordGate.propTypes = {
  barTitle: PropTypes.string.isRequired,
  query: cachedQueryPropType.isRequired,
  missingState: PropTypes.shape({ title: PropTypes.string, message: PropTypes.string }).isRequired,
};

export default RecordGate;
