import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {StyleSheet, View} from 'react-native';
import {
  ACTION_LABELS,
  describeTarget,
  listActionHistory,
} from '../../../../lib/Helpers/moderationHelper';
import {useViewerZone} from '../../../../lib/Hooks/useLocalDate';
import {useActionUndo} from '../../../../lib/Hooks/useModeration';
import {spacing} from '../../../../styles/layout';
import type {ModerationActionResponse} from '../../../../types/ApiSchema';
import AppText from '../../../Controls/AppText';
import Button from '../../../Controls/Button';
import Pill from '../../../Controls/Pill';
import TargetCard from './TargetCard';

interface Props {
  action: ModerationActionResponse;
}

export default function ModerationActionCard({action}: Props) {
  const undo = useActionUndo(action);
  const history = listActionHistory(action, useViewerZone());
  const labels = ACTION_LABELS[action.type];
  const undoLabel = action.type === 'suspend' ? 'Reinstate' : 'Undo';
  return (
    <TargetCard target={action}>
      <View style={styles.outcome}>
        {action.undoneAt ? (
          <Pill label={labels.undone} tone="neutral" />
        ) : (
          <>
            <Pill
              label={labels.applied}
              tone={action.type === 'dismiss' ? 'success' : 'danger'}
            />
            <Button
              label={undoLabel}
              accessibilityLabel={`${undoLabel}: ${describeTarget(action)}`}
              icon={faRotateLeft}
              variant="secondary"
              isCompact
              isLoading={undo.isPending}
              onPress={undo.execute}
            />
          </>
        )}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {history.join('\n')}
      </AppText>
    </TargetCard>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
