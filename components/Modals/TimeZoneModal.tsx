import {useTimeZoneChange} from '../../lib/Hooks/useTimeZoneChange';
import {useMember} from '../../lib/Hooks/useViewer';
import type {RootScreenProps} from '../../types/Navigation';
import TimeZonePicker from '../Controls/TimeZonePicker';

export default function TimeZoneModal({
  navigation,
}: RootScreenProps<'TimeZone'>) {
  const member = useMember();
  const {changeTimeZone, pendingZone} = useTimeZoneChange();

  async function selectZone(timeZone: string): Promise<void> {
    const isSaved =
      timeZone === member.timeZone || (await changeTimeZone(timeZone));
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <TimeZonePicker
      value={member.timeZone}
      pendingZone={pendingZone}
      onSelect={selectZone}
      onClose={navigation.goBack}
    />
  );
}
