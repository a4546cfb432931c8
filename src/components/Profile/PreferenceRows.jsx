import { View } from 'react-native';
import useNotificationSwitch from '../../hooks/profile/useNotificationSwitch.js';
import useProfile from '../../hooks/profile/useProfile.js';
import usePreferences from '../../hooks/usePreferences.js';
import useSystemLinks from '../../hooks/useSystemLinks.js';
import { styles } from '../../styles/profile/preferenceRows.styles.js';
import DetailRow from '../DetailRow.jsx';
import Notice from '../Notice.jsx';
import RowCard from '../RowCard.jsx';
import SegmentedControl from '../SegmentedControl.jsx';
import SwitchRow from '../SwitchRow.jsx';

const UNIT_OPTIONS = [
  { value: 'yards', label: 'Yards' },
  { value: 'metres', label: 'Metres' },
];

const PreferenceRows = () => {
  const { isSignedIn } = useProfile();
  const notifications = useNotificationSwitch();
  const { distanceUnit, savePreferences } = usePreferences();
  const { openSettings } = useSystemLinks();
  return (
    <>
      {notifications.isDenied && (
        <Notice
          icon="bell-off-outline"
          title="Notifications are blocked"
          message="This phone doesn't allow them for Marram. Allow them in Settings to use this switch."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      <RowCard>
        <SwitchRow
          icon="bell-outline"
          title="Event notifications"
          caption={
            isSignedIn
              ? 'By e-mail, when the club announces an event'
              : 'By e-mail, once you have signed in'
          }
          value={notifications.isOn}
          onChange={notifications.setSwitch}
        />
        <View>
          <DetailRow
            icon="ruler"
            title="Distances"
            caption="In the course guide and on scorecards"
          />
          <SegmentedControl
            label="Distances"
            options={UNIT_OPTIONS}
            value={distanceUnit}
            style={styles.units}
            onChange={(unit) => savePreferences({ distanceUnit: unit })}
          />
        </View>
      </RowCard>
    </>
  );
};

export default PreferenceRows;
