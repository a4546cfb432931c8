import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles.js';
import AppText from './AppText.jsx';

/** Plain text written by the club, in which a blank line starts a paragraph. */
const Paragraphs = ({ text }) => (
  <View style={layoutStyles.stack}>
    {text.split(/\n\s*\n/).map((paragraph, index) => (
      <AppText key={index} color="inkSecondary" selectable>
        {paragraph}
      </AppText>
    ))}
  </View>
);

Paragraphs.propTypes = { text: PropTypes.string.isRequired };

export default Paragraphs;
