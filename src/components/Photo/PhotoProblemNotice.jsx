import PropTypes from 'prop-types';
import useSystemLinks from '../../hooks/useSystemLinks.js';
import Notice from '../Notice.jsx';

const DENIALS = {
  cameraDenied: {
    icon: 'camera-off-outline',
    title: 'The camera is not allowed',
    message: 'Marram needs it to take your photo. You can allow it in Settings.',
  },
  libraryDenied: {
    icon: 'image-off-outline',
    title: 'Photos are not allowed',
    message: 'Marram needs them so that you can choose one. You can allow it in Settings.',
  },
};

const FAILURES = {
  cameraFailed: {
    title: "Couldn't use the camera",
    message: 'Try again, or choose from your library.',
  },
  libraryFailed: { title: "Couldn't open that photo", message: 'Try again, or choose another.' },
  shareFailed: { title: "Couldn't share the photo", message: "It's still here. Please try again." },
};

const PhotoProblemNotice = ({ problem }) => {
  const { openSettings } = useSystemLinks();
  if (DENIALS[problem]) {
    return (
      <Notice
        {...DENIALS[problem]}
        isAnnounced
        action={{ label: 'Settings', onPress: openSettings }}
      />
    );
  }
  return <Notice tone="danger" icon="alert-circle-outline" {...FAILURES[problem]} />;
};

PhotoProblemNotice.propTypes = {
  problem: PropTypes.oneOf(Object.keys({ ...DENIALS, ...FAILURES })).isRequired,
};

export default PhotoProblemNotice;
