import useSaveFailure from '../../hooks/round/useSaveFailure.js';
import Notice from '../Notice.jsx';

const SaveFailureNotice = () => {
  const { hasFailed, retrySave } = useSaveFailure();
  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      icon="content-save-alert-outline"
      title="Scores not saved yet"
      message="Keep the app open and free some space on this phone."
      action={{ label: 'Retry', onPress: retrySave }}
    />
  );
};

export default SaveFailureNotice;
