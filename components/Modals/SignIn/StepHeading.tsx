import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import IconCircle from '../../Controls/IconCircle';

interface Props {
  icon: IconDefinition;
  title: string;
  /** The text below the title. */
  children: ReactNode;
}

export default function StepHeading({icon, title, children}: Props) {
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} size={60} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.small, marginBottom: spacing.tight},
  title: {marginTop: spacing.small},
});
