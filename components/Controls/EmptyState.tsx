import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../styles/colors';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import EmptyStateIllustration from './EmptyStateIllustration';

interface Props {
  icon: IconDefinition;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  children,
}: Props) {
  return (
    <View style={styles.container}>
      <EmptyStateIllustration icon={icon} tone={tone} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 330,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
  },
  actions: {alignSelf: 'stretch', gap: spacing.gap, marginTop: spacing.small},
});
