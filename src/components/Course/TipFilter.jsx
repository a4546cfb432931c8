import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { tipFilterPropType } from '../../constants/coursePropTypes.constants.js';
import { HOLE_NUMBERS } from '../../golf/course/courseCard.js';
import { styles } from '../../styles/course/tips.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import ChoicePill from '../ChoicePill.jsx';

/** The hole last chosen keeps a pill of its own, so that it is one tap away. */
const TipFilter = ({ value, onChange }) => {
  const [lastHoleNumber, setLastHoleNumber] = useState(Number.isInteger(value) ? value : null);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeDialog = () => setIsChoosing(false);

  function chooseHole(holeNumber) {
    setLastHoleNumber(holeNumber);
    onChange(holeNumber);
    closeDialog();
  }

  const renderPill = (filter, label) => (
    <ChoicePill label={label} isSelected={filter === value} onPress={() => onChange(filter)} />
  );

  return (
    <View style={styles.filters}>
      {renderPill('all', 'All')}
      {renderPill('general', 'General')}
      {lastHoleNumber !== null && renderPill(lastHoleNumber, `Hole ${lastHoleNumber}`)}
      <ChoicePill
        role="button"
        label="Choose hole"
        trailingIcon="chevron-down"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <AppDialog title="Choose a hole" onDismiss={closeDialog}>
          <View role="radiogroup" aria-label="Hole" style={styles.filters}>
            {HOLE_NUMBERS.map((holeNumber) => (
              <ChoicePill
                key={holeNumber}
                label={String(holeNumber)}
                isSelected={holeNumber === value}
                onPress={() => chooseHole(holeNumber)}
                style={styles.holePill}
              />
            ))}
          </View>
          <ActionButton mode="text" label="Cancel" onPress={closeDialog} />
        </AppDialog>
      )}
    </View>
  );
};

TipFilter.propTypes = { value: tipFilterPropType.isRequired, onChange: PropTypes.func.isRequired };

export default TipFilter;
