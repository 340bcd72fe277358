import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {formatChallengeProgress} from '../../../lib/Helpers/challengeTextHelper';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import type {
  PostTargets,
  TargetSelection,
} from '../../../lib/Helpers/drawingFormHelper';
import Field from '../../Controls/Field';
import Icon from '../../Controls/Icon';
import ListGroup from '../../Controls/ListGroup';
import ListRow from '../../Controls/ListRow';
import CheckboxRow from './CheckboxRow';

interface Props {
  targets: PostTargets;
  selection: TargetSelection;
  onChange(selection: TargetSelection): void;
}

export default function CountsForField({targets, selection, onChange}: Props) {
  const navigation = useNavigation();
  const {localDate, themeTitle, hasPostedToday, challenges} = targets;

  function setChallengeTicked(challengeId: string, isTicked: boolean): void {
    const otherIds = selection.challengeIds.filter(id => id !== challengeId);
    const challengeIds = isTicked ? [...otherIds, challengeId] : otherIds;
    onChange({...selection, challengeIds});
  }

  return (
    <Field label="Counts for">
      <ListGroup>
        <CheckboxRow
          label={themeTitle}
          description={
            hasPostedToday
              ? 'Posted today'
              : `${formatDate(localDate, 'month')} theme · keeps your streak`
          }
          trailing={
            <Icon
              icon={hasPostedToday ? faCircleCheck : faFire}
              color={hasPostedToday ? 'successText' : 'flame'}
            />
          }
          isChecked={selection.themeTicked}
          isDisabled={hasPostedToday}
          onChange={themeTicked => onChange({...selection, themeTicked})}
        />
        {challenges.map(challenge => (
          <CheckboxRow
            key={challenge.id}
            label={challenge.name}
            description={formatChallengeProgress(challenge)}
            isChecked={selection.challengeIds.includes(challenge.id)}
            onChange={isTicked => setChallengeTicked(challenge.id, isTicked)}
          />
        ))}
        {hasPostedToday && challenges.length === 0 && (
          <ListRow
            leading={<Icon icon={faPlus} size={22} color="accent" />}
            label="Start a challenge"
            description="Challenges take as many drawings a day as you like."
            onPress={() => navigation.navigate('ChallengeForm')}
          />
        )}
      </ListGroup>
    </Field>
  );
}
