import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  label: string;
  description?: string;
  value?: string;
  icon?: IconDefinition;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export default function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
}: Props) {
  const content = (
    <>
      {leading}
      {icon && (
        <Icon
          icon={icon}
          color={isDestructive ? 'dangerText' : 'textSecondary'}
        />
      )}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText
            variant={icon ? 'body' : 'bodyStrong'}
            color={isDestructive ? 'dangerText' : 'text'}>
            {label}
          </AppText>
          {description ? (
            <AppText variant="secondary" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText color="textSecondary">{value}</AppText> : null}
      </View>
      {trailing ??
        (onPress && (
          <Icon icon={faChevronRight} size={12} color="controlBorder" />
        ))}
    </>
  );
  return onPress ? (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 50,
    paddingVertical: 10,
  },
  // A value that does not fit beside the label wraps below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  // With `flexShrink`, Yoga would give the text a basis of 0 and never wrap.
  text: {flexGrow: 1, maxWidth: '100%'},
});
