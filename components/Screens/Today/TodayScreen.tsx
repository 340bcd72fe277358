import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {useViewer} from '../../../lib/Hooks/useViewer';
import AppText from '../../Controls/AppText';
import JoinPrompt from '../../Controls/JoinPrompt';
import Screen from '../../Controls/Screen';
import TabHeader from '../../Controls/TabHeader';
import MemberToday from './MemberToday';

const BENEFITS = [
  {
    icon: faFire,
    label: 'Build a streak',
    description: 'One drawing a day, weekends off.',
  },
  {
    icon: faCalendarCheck,
    label: 'Watch your month fill up',
    description: 'Each drawing goes on your calendar.',
  },
  {
    icon: faTicket,
    label: 'Enter the prize draw',
    description: "Post every weekday and you're in.",
  },
];

export default function TodayScreen() {
  const isMember = useViewer() !== null;
  const localDate = useLocalDate();
  const dateLabel = (
    <AppText color="textSecondary">
      {formatDate(localDate, 'weekdayDayMonth')}
    </AppText>
  );
  return (
    <Screen header={<TabHeader title="Today" trailing={dateLabel} />}>
      {isMember ? (
        <MemberToday />
      ) : (
        <JoinPrompt title="Make drawing a habit" benefits={BENEFITS} />
      )}
    </Screen>
  );
}
