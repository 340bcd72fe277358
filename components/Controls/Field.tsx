import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import InlineError from './InlineError';

interface Props {
  label: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** Puts a label above an input, and its hint or error below. */
export default function Field({
  label,
  accessory,
  hint,
  error,
  children,
}: Props) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </View>
      {children}
      <InlineError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', gap: spacing.small},
  label: {flex: 1},
});
