import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatHandicapIndex } from '../../golf/index.js';
import { accountFormSchema, draftFormSchema } from '../../helpers/guestForms.schema.js';
import useGuestStores from './useGuestStores.js';
import useProfile from './useProfile.js';

const toFormValues = ({ name, email, phone, handicapIndex }) => ({
  name,
  email,
  phone: phone ?? '',
  handicapIndex: formatHandicapIndex(handicapIndex),
});

/** The profile's text fields. A sync updates those that the guest is not editing. */
const useProfileForm = () => {
  const { guestStore } = useGuestStores();
  const { profile, isSignedIn, saveProfile } = useProfile();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(isSignedIn ? accountFormSchema : draftFormSchema),
    mode: 'onTouched',
    values: toFormValues(profile),
    resetOptions: { keepDirtyValues: true },
  });

  const resetForm = () =>
    reset(toFormValues(guestStore.getGuest().profile), { keepDirtyValues: false });

  /** Validates and stores the fields, then calls `onSaved`. */
  const saveForm = (onSaved) =>
    handleSubmit(async (changes) => {
      Keyboard.dismiss();
      if (!(await saveProfile(changes))) return;
      resetForm();
      onSaved();
    })();

  return { control, isDirty: Object.keys(formState.dirtyFields).length > 0, saveForm, resetForm };
};

export default useProfileForm;
