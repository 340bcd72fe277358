import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../../styles/theme';
import Icon from '../../Controls/Icon';
import ListRow from '../../Controls/ListRow';
import Touchable from '../../Controls/Touchable';

interface Props {
  label: string;
  description: string;
  trailing?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange(isChecked: boolean): void;
}

/** A list row that is one checkbox, so the whole row is its touch target. */
export default function CheckboxRow({
  isChecked,
  isDisabled,
  onChange,
  ...rowProps
}: Props) {
  const styles = useStyles();
  const box = (
    <View
      style={[
        styles.box,
        isChecked && styles.checkedBox,
        isDisabled && styles.disabledBox,
      ]}>
      {isChecked && <Icon icon={faCheck} size={13} color="onPrimary" />}
    </View>
  );
  const row = <ListRow {...rowProps} leading={box} />;
  // A disabled row is not dimmed, because its description gives the reason.
  return isDisabled ? (
    <View accessible role="checkbox" aria-checked={isChecked} aria-disabled>
      {row}
    </View>
  ) : (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}>
      {row}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedBox: {borderColor: colors.primary, backgroundColor: colors.primary},
  disabledBox: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
