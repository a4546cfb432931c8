import { findDefaultTeeName, listTeeNames } from '../../golf/course/courseCard.js';
import usePreferences from '../usePreferences.js';

/** The tee to show: `requestedTeeName`, else the one last chosen, else the visitors' tee. */
const useTeeChoice = (holes, requestedTeeName) => {
  const { teeName: savedTeeName, savePreferences } = usePreferences();
  const teeNames = listTeeNames(holes ?? []);
  const chosenTeeName = [requestedTeeName, savedTeeName].find((name) => teeNames.includes(name));
  return {
    teeNames,
    teeName: chosenTeeName ?? findDefaultTeeName(teeNames),
    chooseTee: (teeName) => savePreferences({ teeName }),
  };
};

export default useTeeChoice;
