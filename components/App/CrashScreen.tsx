import {faEraser} from '@fortawesome/free-solid-svg-icons/faEraser';
import type {FallbackProps} from 'react-error-boundary';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../styles/layout';
import Button from '../Controls/Button';
import EmptyState from '../Controls/EmptyState';

export default function CrashScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={faEraser}
        title="Something went wrong"
        message="Your drawings and your streak are safe.">
        <Button label="Back to the feed" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
});
