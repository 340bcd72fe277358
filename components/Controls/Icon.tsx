import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';

interface Props {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

function Icon({icon, size = 18, color = 'text'}: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
}

export default memo(Icon);
