import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../styles/layout';
import Button from '../../Controls/Button';
import ButtonRow from '../../Controls/ButtonRow';
import Card from '../../Controls/Card';
import FeatureRow from '../../Controls/FeatureRow';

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
      <FeatureRow icon={icon} label={title} description={message} />
      <ButtonRow>
        <Button
          label="No thanks"
          variant="secondary"
          isCompact
          onPress={onDecline}
        />
        <Button
          label={acceptLabel}
          isCompact
          isLoading={isPending}
          onPress={onAccept}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.tight},
});
