import PropTypes from 'prop-types';
import { memo } from 'react';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/round/scorecard.styles.js';
import SegmentedControl from '../SegmentedControl.jsx';
import TopBar from '../TopBar.jsx';

const ScorecardTopBar = ({ view, onChangeView, onFinish }) => {
  const { isLargeText } = useLayoutSize();
  const options = [
    { value: 'hole', label: 'Hole' },
    { value: 'card', label: isLargeText ? 'Card' : 'Full card' },
  ];
  return (
    <TopBar action={{ label: 'Finish', onPress: onFinish }}>
      <SegmentedControl
        label="View"
        options={options}
        value={view}
        onChange={onChangeView}
        style={styles.viewSwitch}
      />
    </TopBar>
  );
};

ScorecardTopBar.propTypes = {
  view: PropTypes.oneOf(['hole', 'card']).isRequired,
  onChangeView: PropTypes.func.isRequired,
  onFinish: PropTypes.func.isRequired,
};

export default memo(ScorecardTopBar);
