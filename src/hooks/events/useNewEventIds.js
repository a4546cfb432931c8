import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import { recordSeenEvents } from '../../helpers/eventList.helper.js';
import useIsAppActive from '../useIsAppActive.js';
import useStoredValue from '../useStoredValue.js';

/** The ids published since the last visit. A visit lasts until the tab or the app is left. */
const useNewEventIds = (events) => {
  const { value, updateValue } = useStoredValue('seenEvents');
  const selectedTab = useNavigationState(({ routes, index }) => routes[index].name);
  const isVisiting = useIsAppActive() && selectedTab === ROUTES.EVENTS;
  const isVisitRecorded = useRef(false);

  useEffect(() => {
    const isSameVisit = isVisitRecorded.current;
    isVisitRecorded.current = isVisiting && events !== undefined;
    if (isVisitRecorded.current) {
      updateValue((previous) => recordSeenEvents(previous, events, isSameVisit));
    }
  }, [events, isVisiting, updateValue]);

  return new Set(value?.newIds);
};

export default useNewEventIds;
