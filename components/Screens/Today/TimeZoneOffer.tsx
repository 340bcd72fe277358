import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {formatTimeZoneCity} from '../../../lib/Helpers/timeZoneHelper';
import {useTimeZoneChange} from '../../../lib/Hooks/useTimeZoneChange';
import {useMember} from '../../../lib/Hooks/useViewer';
import OfferCard from './OfferCard';

export default function TimeZoneOffer() {
  const member = useMember();
  const {suggestedZone, canOffer, pendingZone, changeTimeZone, declineOffer} =
    useTimeZoneChange();
  if (!suggestedZone || !canOffer || member.isSuspended) {
    return null;
  }
  return (
    <OfferCard
      icon={faPlane}
      title={`Switch to ${formatTimeZoneCity(suggestedZone)} time?`}
      message={`Your phone is set to it, but your drawing day ends at midnight ${formatTimeZoneCity(member.timeZone)} time.`}
      acceptLabel="Switch"
      isPending={pendingZone !== null}
      onAccept={() => changeTimeZone(suggestedZone)}
      onDecline={declineOffer}
    />
  );
}
