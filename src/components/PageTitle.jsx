import PropTypes from 'prop-types';
import { typography } from '../theme/index.js';
import AppText from './AppText.jsx';

// Over 32 characters, or a word that could be wider than a small phone with large text.
const LONG_TITLE_PATTERN = /.{33}|\S{11}/;

const LONG_TITLE_PROPS = {
  variant: 'titleSmall',
  maxFontSizeMultiplier: typography.title.fontSize / typography.titleSmall.fontSize,
};

/** The main heading of a page. A long one is set smaller, so that no word has to break. */
const PageTitle = ({ title }) => (
  <AppText role="heading" variant="title" {...(LONG_TITLE_PATTERN.test(title) && LONG_TITLE_PROPS)}>
    {title}
  </AppText>
);

PageTitle.propTypes = { title: PropTypes.string.isRequired };

export default PageTitle;
