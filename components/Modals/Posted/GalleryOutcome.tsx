import {isWeekday} from '../../../lib/Helpers/dateHelper';
import {useQueuedThemeDates} from '../../../lib/Hooks/useQueuedUploads';
import {useToday} from '../../../lib/Hooks/useToday';
import AppText from '../../Controls/AppText';

/** The headline for a drawing that adds nothing to the current streak. */
export default function GalleryOutcome() {
  const {data: today} = useToday();
  const queuedDates = useQueuedThemeDates();
  const isThemePostDue =
    today &&
    isWeekday(today.localDate) &&
    !today.hasPostedToday &&
    !queuedDates.includes(today.localDate);
  return (
    <>
      <AppText role="heading" variant="display" color="onBanner" align="center">
        Drawing posted
      </AppText>
      <AppText color="onBannerSecondary" align="center">
        {isThemePostDue
          ? "It's in your gallery. For your streak, today's theme is still open."
          : "It's in your gallery."}
      </AppText>
    </>
  );
}
