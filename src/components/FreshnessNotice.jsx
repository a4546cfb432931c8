import dayjs from 'dayjs';
import { cachedQueryPropType } from '../constants/propTypes.constants.js';
import Notice from './Notice.jsx';

/** Says when the copy on screen was fetched, whenever it could not be refreshed. */
const FreshnessNotice = ({ query }) => {
  if (!query.failure || query.data === undefined) return null;
  if (query.failure === 'notSaved') {
    return (
      <Notice
        icon="content-save-alert-outline"
        title="Not saved for offline use"
        message="Free some space on this phone to keep a copy."
      />
    );
  }

  const message = `Last updated ${dayjs(query.updatedAt).format('D MMM, HH:mm')}`;
  if (query.failure === 'offline') {
    return <Notice icon="cloud-off-outline" title="You're offline" message={message} />;
  }
  return (
    <Notice
      icon="cloud-alert-outline"
      title="Couldn't reach the club"
      message={message}
      action={{ label: 'Retry', isBusy: query.isRefreshing, onPress: query.refresh }}
    />
  );
};

FreshnessNotice.propTypes = { query: cachedQueryPropType.isRequired };

export default FreshnessNotice;
