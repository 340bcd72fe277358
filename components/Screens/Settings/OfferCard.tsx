import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../styles/layout';
import Button from '../../Controls/Button';
import Card from '../../Controls/Card';
import IconCircle from '../../Controls/IconCircle';
import ListRow from '../../Controls/ListRow';

interface Props {
  icon: IconDefinition;
  title: string;
  message: string;
  acceptLabel: string;
  isPending?: boolean;
  onAccept(): void;
  onDecline(): void;
}

/** Suggests a change of settings without interrupting the member. */
export default function OfferCard({
  icon,
  title,
  message,
  acceptLabel,
  isPending,
  onAccept,
  onDecline,
}: Props) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <ListRow
        leading={<IconCircle icon={icon} size={44} />}
        label={title}
        description={message}
      />
      <View style={styles.actions}>
        <Button
          label="No thanks"
          variant="secondary"
          isCompact
          onPress={onDecline}
          style={styles.action}
        />
        <Button
          label={acceptLabel}
          isCompact
          isLoading={isPending}
          onPress={onAccept}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.tight},
  actions: {flexDirection: 'row', gap: spacing.small},
  action: {flex: 1},
});
