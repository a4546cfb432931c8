import { unitPropType, yardagesPropType } from '../../constants/coursePropTypes.constants.js';
import { describeOrigin } from '../../helpers/distanceText.helper.js';
import { formatLength } from '../../helpers/length.helper.js';
import AppText from '../AppText.jsx';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';

const SIDE_NAMES = { left: 'Left', right: 'Right', centre: 'On the line of play' };

const HazardList = ({ yardages, unit }) => {
  if (yardages.hazards.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={yardages.isFromPlayer ? 'Hazards ahead' : 'Hazards'}
        detail={describeOrigin(yardages)}
      />
      <RowCard testID="hazard-list">
        {yardages.hazards.map(({ id, name, side, yards }) => (
          <DetailRow key={id} title={name} caption={SIDE_NAMES[side]}>
            <AppText variant="bodyStrong">{formatLength(yards, unit)}</AppText>
          </DetailRow>
        ))}
      </RowCard>
    </>
  );
};

HazardList.propTypes = { yardages: yardagesPropType.isRequired, unit: unitPropType.isRequired };

export default HazardList;
