import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../../styles/course/flyover.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import IconAction from '../IconAction.jsx';

const VideoModal = ({ title, onClose, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.modalBar}>
          <AppText role="heading" variant="titleSmall" color="onAccent" style={layoutStyles.fill}>
            {title}
          </AppText>
          <IconAction icon="close" label="Close video" color="onAccent" onPress={onClose} />
        </View>
        <View style={layoutStyles.fill}>{children}</View>
      </View>
    </Modal>
  );
};

VideoModal.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default VideoModal;
