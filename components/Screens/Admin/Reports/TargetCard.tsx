import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatQuantity} from '../../../../lib/Helpers/textHelper';
import {useElapsedTime} from '../../../../lib/Hooks/useElapsedTime';
import {useIsLargeText} from '../../../../lib/Hooks/useIsLargeText';
import {spacing} from '../../../../styles/layout';
import type {ReportGroup} from '../../../../types/ApiSchema';
import AppText from '../../../Controls/AppText';
import Avatar from '../../../Controls/Avatar';
import Card from '../../../Controls/Card';
import ReportReasons from './ReportReasons';
import TargetContent from './TargetContent';
import TargetMenuButton from './TargetMenuButton';

const TARGET_LABELS = {
  drawing: 'Drawing',
  comment: 'Comment',
  member: 'Member',
};

interface Props {
  target: ReportGroup;
  /** The actions, below the reasons. */
  children: ReactNode;
}

/** Shows what was reported, whose it is, and why it was reported. */
export default function TargetCard({target, children}: Props) {
  const {member, reportCount, targetType} = target;
  const isLargeText = useIsLargeText();
  const elapsedTime = useElapsedTime(target.createdAt);
  const summaryParts = [
    TARGET_LABELS[targetType],
    reportCount > 0 && formatQuantity(reportCount, 'report'),
    elapsedTime,
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <Avatar member={member} />}
        <View style={styles.headerText}>
          <AppText variant="bodyStrong">{member.handle}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {summaryParts.filter(Boolean).join(' · ')}
          </AppText>
          {member.isSuspended && (
            <AppText variant="secondaryStrong" color="dangerText">
              Account suspended
            </AppText>
          )}
        </View>
        <TargetMenuButton target={target} />
      </View>
      <TargetContent target={target} />
      <ReportReasons reports={target.reports} reportCount={reportCount} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap, marginBottom: spacing.gap},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  headerText: {flex: 1},
});
