import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {useNavigation} from '@react-navigation/native';
import {describePrizeDrawEligibility} from '../../../lib/Helpers/todayTextHelper';
import type {Tone} from '../../../styles/colors';
import type {EligibilityStatus, TodayResponse} from '../../../types/ApiSchema';
import Callout from '../../Controls/Callout';

const TONES: Record<EligibilityStatus, Tone> = {
  eligible: 'success',
  on_track: 'success',
  missed_weekday: 'info',
  joined_mid_month: 'info',
  suspended: 'neutral',
};

interface Props {
  today: TodayResponse;
}

export default function PrizeDrawBadge({today}: Props) {
  const navigation = useNavigation();
  return (
    <Callout
      {...describePrizeDrawEligibility(today)}
      icon={faTicket}
      tone={TONES[today.prizeDrawEligibility.status]}
      onPress={() => navigation.navigate('PrizeDraw')}
    />
  );
}
