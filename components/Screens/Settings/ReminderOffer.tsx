import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useReminder} from '../../../lib/Hooks/useReminder';
import {useToday} from '../../../lib/Hooks/useToday';
import {useMember} from '../../../lib/Hooks/useViewer';
import OfferCard from './OfferCard';

/** Shown after the first post, and on a new phone of a member who has a reminder. */
export default function ReminderOffer() {
  const {canOffer, time, enableReminder, declineOffer} = useReminder();
  const hasReminderElsewhere = useMember().reminderTime !== null;
  const today = useToday().data;
  const hasJustStarted =
    today !== undefined && today.monthPostCount > 0 && today.bestStreak <= 1;
  if (!canOffer || !(hasJustStarted || hasReminderElsewhere)) {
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
