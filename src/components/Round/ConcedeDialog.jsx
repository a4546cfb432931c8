import PropTypes from 'prop-types';
import { useState } from 'react';
import { roundPropType } from '../../constants/round.constants.js';
import { SIDES } from '../../golf/index.js';
import { describeHoleConcession } from '../../helpers/roundStanding.helper.js';
import { formatSideName } from '../../helpers/playerNames.helper.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import AppText from '../AppText.jsx';
import SegmentedControl from '../SegmentedControl.jsx';

const PROMPTS = {
  concedeHole: 'The other side wins the hole, whatever the scores.',
  concedeMatch: 'The other side wins the match. You can still keep score.',
};

function describeConcession(round, type) {
  if (type === 'concedeHole') return describeHoleConcession(round);
  const { matchConcession } = round;
  return matchConcession && `${formatSideName(round, matchConcession.side)} conceded the match`;
}

const ConcedeDialog = ({ round, onChange, onDismiss }) => {
  const [type, setType] = useState(round.matchConcession ? 'concedeMatch' : 'concedeHole');
  const concession = describeConcession(round, type);
  const verb = round.players.length > 2 ? 'concede' : 'concedes';
  const setConcedingSide = (side) => onChange({ type, hole: round.currentHole, side });
  const options = [
    { value: 'concedeHole', label: `Hole ${round.currentHole}` },
    { value: 'concedeMatch', label: 'The match' },
  ];
  return (
    <AppDialog title="Concede" onDismiss={onDismiss}>
      <SegmentedControl label="What to concede" options={options} value={type} onChange={setType} />
      <AppText color="inkSecondary">{concession ? `${concession}.` : PROMPTS[type]}</AppText>
      {concession ? (
        <ActionButton
          label="Take it back"
          mode="secondary"
          onPress={() => setConcedingSide(undefined)}
        />
      ) : (
        SIDES.map((side) => (
          <ActionButton
            key={side}
            label={`${formatSideName(round, side)} ${verb}`}
            mode="secondary"
            onPress={() => setConcedingSide(side)}
          />
        ))
      )}
      <ActionButton label="Cancel" mode="text" onPress={onDismiss} />
    </AppDialog>
  );
};

ConcedeDialog.propTypes = {
  round: roundPropType.isRequired,
  onChange: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default ConcedeDialog;
