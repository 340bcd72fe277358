import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {PagedQuery} from '../../lib/Hooks/usePagedQuery';
import {spacing} from '../../styles/layout';
import {useColors} from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';

interface Props {
  query: PagedQuery<unknown>;
}

export default function PagedListFooter({query}: Props) {
  const colors = useColors();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.hasNextPageFailed ? (
        <>
          <AppText color="textSecondary">We couldn't load more.</AppText>
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            onPress={query.fetchNextPage}
          />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: spacing.small, padding: spacing.gutter},
});
