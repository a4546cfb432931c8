import { zodResolver } from '@hookform/resolvers/zod';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatHandicapIndex, parseHandicapIndex } from '../../golf/index.js';
import { createPlayerFormSchema } from '../../helpers/playerForm.schema.js';
import { describePlayingHandicap } from '../../helpers/roundText.helper.js';
import { styles } from '../../styles/round/dialog.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import ConfirmDialog from '../ConfirmDialog.jsx';
import FormField from '../FormField.jsx';
import HandicapField from '../HandicapField.jsx';
import TeePicker from '../TeePicker.jsx';

/** The form for one player. `previewCard({ handicapIndex, tee })` scores the values as typed. */
const PlayerDialog = (props) => {
  const {
    title,
    player,
    takenNames,
    teeNames = [],
    previewCard,
    onSave,
    onRemove,
    onDismiss,
  } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(createPlayerFormSchema(takenNames)),
    defaultValues: {
      name: player.name,
      handicapIndex: formatHandicapIndex(player.handicapIndex),
      tee: player.tee,
    },
  });
  const { isDirty } = formState;
  const [indexText, tee] = useWatch({ control, name: ['handicapIndex', 'tee'] });
  const handicapIndex = parseHandicapIndex(indexText);
  const submitForm = handleSubmit((values) => onSave(values));

  function describeHandicap() {
    if (Number.isNaN(handicapIndex)) return 'For example 19.4, or +2.4';
    const text = describePlayingHandicap(previewCard({ handicapIndex, tee }));
    return handicapIndex === null ? `No index · ${text}` : text;
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard these details?"
        message="What you typed for this player hasn't been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <AppDialog title={title} onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onDismiss}>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={player.name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handicapIndex')}
      />
      <HandicapField
        control={control}
        name="handicapIndex"
        label="Handicap index"
        hint={describeHandicap()}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {teeNames.length > 1 && (
        <TeePicker
          label="Player's tees"
          teeNames={teeNames}
          value={tee}
          onChange={(teeName) => setValue('tee', teeName, { shouldDirty: true })}
        />
      )}
      <View style={styles.buttonRow}>
        <ActionButton
          label="Cancel"
          mode="secondary"
          onPress={onDismiss}
          style={styles.rowButton}
        />
        <ActionButton label="Save" onPress={submitForm} style={styles.rowButton} />
      </View>
      {onRemove && <ActionButton label="Remove player" mode="dangerText" onPress={onRemove} />}
    </AppDialog>
  );
};

PlayerDialog.propTypes = {
  title: PropTypes.string.isRequired,
  player: PropTypes.shape({
    name: PropTypes.string.isRequired,
    handicapIndex: PropTypes.number,
    tee: PropTypes.string.isRequired,
  }).isRequired,
  takenNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  teeNames: PropTypes.arrayOf(PropTypes.string),
  previewCard: PropTypes.func.isRequired,
  onSave: PropTypes.func.isRequired,
  onRemove: PropTypes.func,
  onDismiss: PropTypes.func.isRequired,
};

export default PlayerDialog;
