export const INITIAL_PHOTO_DRAFT = {
  photo: null,
  caption: '',
  isFramed: false,
  isScoreShown: true,
  // The step under way ('camera', 'library' or 'share'), and how the last one failed.
  activeStep: null,
  problem: null,
  isShared: false,
  isCaptionCopied: false,
};

export function photoDraftReducer(draft, action) {
  switch (action.type) {
    case 'edited':
      return { ...draft, ...action.changes, isShared: false, isCaptionCopied: false };
    case 'stepStarted':
      return { ...draft, activeStep: action.step, problem: null };
    case 'stepFailed':
      return { ...draft, activeStep: null, problem: action.problem };
    case 'pickCancelled':
      return { ...draft, activeStep: null };
    case 'photoPicked':
      return { ...draft, activeStep: null, photo: action.photo, isShared: false };
    case 'sheetClosed':
      return {
        ...draft,
        activeStep: null,
        isShared: true,
        isCaptionCopied: action.isCaptionCopied,
      };
    default:
      throw new Error(`Unknown photo draft action.type: ${action.type}`);
  }
}
