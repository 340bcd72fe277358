import {describeTarget} from '../../../../lib/Helpers/moderationHelper';
import {useReportResolution} from '../../../../lib/Hooks/useModeration';
import type {ReportGroup} from '../../../../types/ApiSchema';
import Button from '../../../Controls/Button';
import ButtonRow from '../../../Controls/ButtonRow';
import TargetCard from './TargetCard';

interface Props {
  group: ReportGroup;
}

export default function OpenReportCard({group}: Props) {
  const {dismissal, sanction} = useReportResolution(group);
  const isMember = group.targetType === 'member';
  const sanctionLabel = isMember ? 'Suspend' : 'Remove';
  const targetName = describeTarget(group);
  return (
    <TargetCard target={group}>
      <ButtonRow>
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss report on ${targetName}`}
          variant="secondary"
          isCompact
          isLoading={dismissal.isPending}
          isDisabled={sanction.isPending}
          onPress={dismissal.execute}
        />
        <Button
          label={sanctionLabel}
          accessibilityLabel={`${sanctionLabel} ${targetName}`}
          variant="danger"
          isCompact
          isLoading={sanction.isPending}
          isDisabled={dismissal.isPending}
          onPress={sanction.execute}
        />
      </ButtonRow>
    </TargetCard>
  );
}
