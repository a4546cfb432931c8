import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/photo/photoPreview.styles.js';
import AppText from '../AppText.jsx';

// The band is part of the shared picture, so the phone's text size must not change it.
const FixedText = (props) => <AppText allowFontScaling={false} {...props} />;

const FrameBand = ({ clubName, dateText, caption, score }) => (
  <View style={styles.band}>
    {caption ? (
      <FixedText variant="small" color="onAccent" style={styles.caption}>
        {caption}
      </FixedText>
    ) : null}
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        {clubName ? (
          <FixedText variant="titleSmall" color="onAccent" style={styles.clubName}>
            {clubName}
          </FixedText>
        ) : null}
        <FixedText variant="label" color="onAccentSoft">
          {dateText}
        </FixedText>
      </View>
      {score && (
        <View style={styles.score}>
          <FixedText variant="figureSmall" color="accent">
            {score.figure}
          </FixedText>
          <FixedText variant="captionStrong" color="sandInk">
            {score.label}
          </FixedText>
        </View>
      )}
    </View>
  </View>
);

FrameBand.propTypes = {
  clubName: PropTypes.string,
  dateText: PropTypes.string.isRequired,
  caption: PropTypes.string.isRequired,
  score: PropTypes.shape({ figure: PropTypes.string, label: PropTypes.string }),
};

export default FrameBand;
