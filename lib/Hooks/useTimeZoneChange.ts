import {useNavigation} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {hasErrorCode} from '../Helpers/errorHelper';
import {getErrorMessage} from '../Helpers/errorMessageHelper';
import {
  createZoneSettings,
  formatTimeZoneCity,
  getUtcOffsetMinutes,
} from '../Helpers/timeZoneHelper';
import {usePreference} from './usePreference';
import {useUpdateProfile} from './useProfile';
import {useServices} from './useServices';
import {useMember} from './useViewer';

/** Returns the device's zone while its clocks differ from the member's, so never for an alias. */
function useDifferingDeviceZone(): string | null {
  const {clock} = useServices().adapters;
  const member = useMember();
  return useSyncExternalStore(clock.subscribe, () => {
    const currentTime = clock.getCurrentTime();
    const deviceZone = createZoneSettings(
      clock.getDeviceTimeZone(),
      currentTime,
    );
    return getUtcOffsetMinutes(currentTime, deviceZone) ===
      getUtcOffsetMinutes(currentTime, member)
      ? null
      : deviceZone.timeZone;
  });
}

interface TimeZoneControls {
  /** The device's zone, when it differs from the member's. */
  suggestedZone: string | null;
  canOffer: boolean;
  /** The zone that is being saved. */
  pendingZone: string | null;
  /** Resolves to whether the zone was saved. A failure is shown to the member. */
  changeTimeZone(timeZone: string): Promise<boolean>;
  declineOffer(): void;
}

export function useTimeZoneChange(): TimeZoneControls {
  const {adapters, dialogs} = useServices();
  const navigation = useNavigation();
  const suggestedZone = useDifferingDeviceZone();
  const [declinedZone, setDeclinedZone] = usePreference('declinedTimeZone');
  const {isPending, mutateAsync, variables} = useUpdateProfile();

  // Once the zones agree again, the next trip gets a new offer.
  useEffect(() => {
    if (declinedZone && suggestedZone === null) {
      setDeclinedZone('');
    }
  }, [declinedZone, setDeclinedZone, suggestedZone]);

  function declineOffer(): void {
    setDeclinedZone(adapters.clock.getDeviceTimeZone());
  }

  async function showFailure(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'time_zone_change_breaks_streak')) {
      return dialogs.showError(error);
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Keep your streak',
      message: getErrorMessage(error),
      confirmLabel: 'Post drawing',
      cancelLabel: 'Later',
    });
    if (isConfirmed) {
      navigation.navigate('DrawingForm');
    }
  }

  async function changeTimeZone(timeZone: string): Promise<boolean> {
    try {
      await mutateAsync({timeZone});
    } catch (error) {
      showFailure(error);
      return false;
    }
    // A deliberate choice is not followed by an offer to undo it.
    declineOffer();
    dialogs.showToast(
      `Your days now follow ${formatTimeZoneCity(timeZone)} time.`,
    );
    return true;
  }

  return {
    suggestedZone,
    canOffer: declinedZone !== undefined && declinedZone !== suggestedZone,
    pendingZone: (isPending && variables.timeZone) || null,
    changeTimeZone,
    declineOffer,
  };
}
