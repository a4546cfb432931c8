import { useEffect, useReducer } from 'react';
import { INITIAL_PHOTO_DRAFT, photoDraftReducer } from '../../reducers/photoDraft.reducer.js';
import useCapabilities from '../useCapabilities.js';

/** The photo being prepared. `frameRef` points at the framed preview, which is what gets shared. */
const usePhotoDraft = (frameRef) => {
  const { photos, clipboard, shareSheet } = useCapabilities();
  const [draft, dispatch] = useReducer(photoDraftReducer, INITIAL_PHOTO_DRAFT);

  useEffect(() => {
    photos.recoverPhoto().then(
      ({ photo }) => photo && dispatch({ type: 'photoPicked', photo }),
      () => dispatch({ type: 'stepFailed', problem: 'libraryFailed' }),
    );
  }, [photos]);

  async function pickPhoto(source) {
    dispatch({ type: 'stepStarted', step: source });
    try {
      const { status, photo } = await photos.pickPhoto(source);
      if (status === 'picked') dispatch({ type: 'photoPicked', photo });
      if (status === 'cancelled') dispatch({ type: 'pickCancelled' });
      if (status === 'denied') dispatch({ type: 'stepFailed', problem: `${source}Denied` });
    } catch {
      dispatch({ type: 'stepFailed', problem: `${source}Failed` });
    }
  }

  async function sharePhoto() {
    dispatch({ type: 'stepStarted', step: 'share' });
    try {
      // The share sheet takes a file and no text, so the caption travels on the clipboard.
      const caption = draft.caption.trim();
      const isCaptionCopied = caption !== '' && (await clipboard.copyText(caption));
      const uri = draft.isFramed ? await photos.captureView(frameRef) : draft.photo.uri;
      await shareSheet.shareFile({ uri, name: 'Photo.jpg', mimeType: 'image/jpeg' });
      dispatch({ type: 'sheetClosed', isCaptionCopied });
    } catch {
      dispatch({ type: 'stepFailed', problem: 'shareFailed' });
    }
  }

  return {
    draft,
    pickPhoto,
    sharePhoto,
    editDraft: (changes) => dispatch({ type: 'edited', changes }),
  };
};

export default usePhotoDraft;
