import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {useState, type ComponentProps} from 'react';
import {
  getEarliestCompletionDate,
  getSuggestedEndDate,
} from '../../../lib/Helpers/challengeHelper';
import {useChallengeActions} from '../../../lib/Hooks/useChallengeActions';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {useServices} from '../../../lib/Hooks/useServices';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'isCompact' | 'variant'
> {
  challenge: ChallengeResponse;
}

export default function ExtendChallengeButton({
  challenge,
  ...buttonProps
}: Props) {
  const {DateTimePicker} = useServices().adapters;
  const localDate = useLocalDate();
  const {extendChallenge, isPending} = useChallengeActions(challenge);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        label="Extend"
        icon={faCalendarPlus}
        isLoading={isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="New end date"
          value={getSuggestedEndDate(challenge, localDate)}
          minimumDate={getEarliestCompletionDate(challenge, localDate)}
          onConfirm={endDate => {
            setIsPickerOpen(false);
            extendChallenge(endDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
