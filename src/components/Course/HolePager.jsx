import PropTypes from 'prop-types';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import PinnedBar from '../PinnedBar.jsx';

const HolePager = ({ previousNumber, nextNumber, onChange }) => {
  const { isLargeText } = useLayoutSize();
  const formatLabel = (number) => (isLargeText ? String(number) : `Hole ${number}`);
  return (
    <PinnedBar>
      <ActionButton
        mode="secondary"
        icon="chevron-left"
        label={formatLabel(previousNumber)}
        aria-label={`Previous: Hole ${previousNumber}`}
        onPress={() => onChange(previousNumber)}
        style={layoutStyles.fill}
      />
      <ActionButton
        trailingIcon="chevron-right"
        label={formatLabel(nextNumber)}
        aria-label={`Next: Hole ${nextNumber}`}
        onPress={() => onChange(nextNumber)}
        style={layoutStyles.fill}
      />
    </PinnedBar>
  );
};

HolePager.propTypes = {
  previousNumber: PropTypes.number.isRequired,
  nextNumber: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default HolePager;
