import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/photo/photoPreview.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import IconAction from '../IconAction.jsx';
import Illustration from '../Illustration.jsx';
import FrameBand from './FrameBand.jsx';

const PhotoPreview = ({ photo, frame, frameRef, onRemove }) => {
  if (!photo) {
    return (
      <Card padding="none">
        <Illustration name="photo" style={styles.invitationPicture} />
        <View style={styles.invitation}>
          <AppText role="heading" variant="titleSmall">
            Show off your day
          </AppText>
          <AppText variant="small" color="inkSecondary">
            Take a photo or choose one, then post it with any app on your phone.
          </AppText>
        </View>
      </Card>
    );
  }
  return (
    <Card padding="none">
      {/* Android can capture a view only if it is not flattened into its parent. */}
      <View ref={frameRef} collapsable={false} style={frame && styles.frame}>
        <Image
          source={{ uri: photo.uri }}
          accessible
          accessibilityLabel="Your photo"
          style={{ aspectRatio: photo.width / photo.height }}
        />
        {frame && <FrameBand {...frame} />}
      </View>
      <IconAction
        mode="raised"
        icon="trash-can-outline"
        label="Remove photo"
        onPress={onRemove}
        style={styles.remove}
      />
    </Card>
  );
};

PhotoPreview.propTypes = {
  photo: PropTypes.shape({
    uri: PropTypes.string,
    width: PropTypes.number,
    height: PropTypes.number,
  }),
  frame: PropTypes.shape(FrameBand.propTypes),
  frameRef: PropTypes.object.isRequired,
  onRemove: PropTypes.func.isRequired,
};

export default PhotoPreview;
