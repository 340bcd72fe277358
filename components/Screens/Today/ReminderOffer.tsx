import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {
  useIsReminderOfferDue,
  useReminder,
} from '../../../lib/Hooks/useReminder';
import OfferCard from './OfferCard';

export default function ReminderOffer() {
  const {canOffer, time, enableReminder, declineOffer} = useReminder();
  const isOfferDue = useIsReminderOfferDue();
  if (!canOffer || !isOfferDue) {
    return null;
  }
  return (
    <OfferCard
      icon={faBell}
      title="Want a weekday reminder?"
      message={`One nudge at ${time}, only if you haven't posted. Change the time in Settings.`}
      acceptLabel="Remind me"
      onAccept={enableReminder}
      onDecline={declineOffer}
    />
  );
}
