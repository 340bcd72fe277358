import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../styles/layout';
import EmptyState from '../../../Controls/EmptyState';
import Screen from '../../../Controls/Screen';
import ToggleGroup from '../../../Controls/ToggleGroup';
import ModerationActionList from './ModerationActionList';
import ReportQueue from './ReportQueue';

const FILTERS = [
  {value: 'open', label: 'Open'},
  {value: 'resolved', label: 'Resolved'},
  {value: 'suspended', label: 'Suspended'},
] as const;

interface Props {
  header: ReactNode;
}

export default function ReportsSection({header}: Props) {
  const [filter, setFilter] =
    useState<(typeof FILTERS)[number]['value']>('open');
  return (
    <Screen header={header}>
      <View style={styles.filters}>
        <ToggleGroup
          label="Report filter"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
          isUnderlined
        />
      </View>
      {filter === 'open' && <ReportQueue />}
      {filter === 'resolved' && (
        <ModerationActionList
          path="/admin/moderation-actions"
          emptyState={
            <EmptyState
              icon={faClockRotateLeft}
              title="Nothing resolved yet"
              message="What you remove or dismiss is listed here, so you can undo it."
            />
          }
        />
      )}
      {filter === 'suspended' && (
        <ModerationActionList
          path="/admin/suspensions"
          emptyState={
            <EmptyState
              icon={faUserCheck}
              title="Nobody is suspended"
              message="You can suspend a member from any report, and reinstate them here."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    marginTop: -spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
});
