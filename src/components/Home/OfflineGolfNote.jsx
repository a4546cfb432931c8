import useClubContent from '../../hooks/useClubContent.js';
import Footnote from '../Footnote.jsx';

/** Shown only when the holes are stored on the phone, since golf needs them. */
const OfflineGolfNote = () => {
  const holes = useClubContent('holes').data;
  if (!holes?.length) return null;
  return (
    <Footnote icon="check-circle-outline">
      Scorecards, hole maps and GPS distances all work without a signal.
    </Footnote>
  );
};

export default OfflineGolfNote;
