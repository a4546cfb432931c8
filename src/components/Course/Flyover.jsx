import { View } from 'react-native';
import { holePropType } from '../../constants/coursePropTypes.constants.js';
import { stylePropType } from '../../constants/propTypes.constants.js';
import { formatHoleTitle } from '../../helpers/holeText.helper.js';
import useFlyover from '../../hooks/course/useFlyover.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import { styles } from '../../styles/course/flyover.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import ClubImage from '../ClubImage.jsx';
import Icon from '../Icon.jsx';
import VideoModal from './VideoModal.jsx';

const FAILURE_MESSAGE = 'Video unavailable';

/** A poster that plays the hole's video full screen. The video is not requested until then. */
const Flyover = ({ hole, style }) => {
  const { status, video, uri, playVideo, stopVideo, markFailed } = useFlyover(hole.flyoverUrl);
  const hasFailed = status === 'failed';
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : null);
  return (
    <>
      <Card
        padding="none"
        aria-label={hasFailed ? `${FAILURE_MESSAGE}. Try again` : 'Play flyover'}
        onPress={playVideo}
        style={style}
      >
        <View style={styles.posterArea}>
          <ClubImage url={hole.flyoverPosterUrl} fallback="dunes" style={styles.poster} />
          <View style={styles.playDisc}>
            <Icon name={hasFailed ? 'refresh' : 'play'} size={26} color="accent" />
          </View>
        </View>
        <AppText
          variant="smallStrong"
          color={hasFailed ? 'danger' : 'ink'}
          aria-live="polite"
          style={styles.caption}
        >
          {hasFailed ? FAILURE_MESSAGE : 'Flyover'}
        </AppText>
      </Card>
      {status === 'playing' && (
        <VideoModal title={formatHoleTitle(hole)} onClose={stopVideo}>
          <video.Player uri={uri} onError={markFailed} style={styles.player} />
        </VideoModal>
      )}
    </>
  );
};

Flyover.propTypes = { hole: holePropType.isRequired, style: stylePropType };

export default Flyover;
