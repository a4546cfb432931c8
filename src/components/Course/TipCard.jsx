import PropTypes from 'prop-types';
import { holePropType, tipPropType } from '../../constants/coursePropTypes.constants.js';
import { formatHoleTitle } from '../../helpers/holeText.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/course/tips.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import Card from '../Card.jsx';
import Illustration from '../Illustration.jsx';
import HoleThumbnail from './HoleThumbnail.jsx';
import TipText from './TipText.jsx';

/** A tip in the list. With its `hole`, it is a button that opens that hole's guide. */
const TipCard = ({ tip, hole, isFeatured, onOpenHole }) => {
  const { isLargeText } = useLayoutSize();
  const eyebrow = tip.holeNumber ? formatHoleTitle(hole ?? { number: tip.holeNumber }) : 'General';
  const openHole = hole && (() => onOpenHole(hole.number));

  if (isFeatured) {
    return (
      <Card padding="none" onPress={openHole}>
        <Illustration name="dunes" style={styles.picture} />
        <TipText tip={tip} eyebrow={eyebrow} titleVariant="titleSmall" style={styles.featured} />
      </Card>
    );
  }
  return (
    <Card onPress={openHole} style={styles.row}>
      {hole && !isLargeText && <HoleThumbnail hole={hole} />}
      <TipText tip={tip} eyebrow={eyebrow} style={layoutStyles.fill} />
    </Card>
  );
};

TipCard.propTypes = {
  tip: tipPropType.isRequired,
  hole: holePropType,
  isFeatured: PropTypes.bool.isRequired,
  onOpenHole: PropTypes.func.isRequired,
};

export default TipCard;
