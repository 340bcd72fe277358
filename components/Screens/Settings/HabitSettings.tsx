import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faEarthEurope} from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {formatTimeZoneCity} from '../../../lib/Helpers/timeZoneHelper';
import {useOpenSystemSettings} from '../../../lib/Hooks/useOpenSystemSettings';
import {useReminder} from '../../../lib/Hooks/useReminder';
import {useServices} from '../../../lib/Hooks/useServices';
import {useTimeZoneChange} from '../../../lib/Hooks/useTimeZoneChange';
import {useMember} from '../../../lib/Hooks/useViewer';
import Callout from '../../Controls/Callout';
import ListGroup from '../../Controls/ListGroup';
import ListRow from '../../Controls/ListRow';
import SwitchRow from './SwitchRow';

export default function HabitSettings() {
  const {DateTimePicker} = useServices().adapters;
  const openSystemSettings = useOpenSystemSettings();
  const navigation = useNavigation();
  const {timeZone} = useMember();
  const reminder = useReminder();
  const {suggestedZone, changeTimeZone} = useTimeZoneChange();
  const [isPickingTime, setIsPickingTime] = useState(false);

  function confirmTime(time: string): void {
    setIsPickingTime(false);
    reminder.changeTime(time);
  }

  return (
    <>
      <ListGroup title="Habit">
        <SwitchRow
          icon={faBell}
          label="Weekday reminder"
          isOn={reminder.isOn}
          isDisabled={reminder.isDenied}
          onToggle={
            reminder.isOn ? reminder.disableReminder : reminder.enableReminder
          }
        />
        <ListRow
          icon={faClock}
          label="Reminder time"
          value={reminder.time}
          isDisabled={!reminder.isOn}
          onPress={() => setIsPickingTime(true)}
        />
        <ListRow
          icon={faEarthEurope}
          label="Time zone"
          value={formatTimeZoneCity(timeZone)}
          onPress={() => navigation.navigate('TimeZone')}
        />
      </ListGroup>
      {reminder.isDenied && (
        <Callout
          icon={faBellSlash}
          tone="warning"
          title="Notifications are off"
          message="Open settings and allow them to get your reminder."
          onPress={openSystemSettings}
        />
      )}
      {suggestedZone && (
        <Callout
          icon={faPlane}
          title={`Switch to ${formatTimeZoneCity(suggestedZone)} time`}
          message="Your phone is set to it."
          onPress={() => changeTimeZone(suggestedZone)}
        />
      )}
      {isPickingTime && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          value={reminder.time}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
