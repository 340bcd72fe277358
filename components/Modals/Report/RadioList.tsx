import {faCircle} from '@fortawesome/free-regular-svg-icons/faCircle';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {View} from 'react-native';
import Icon from '../../Controls/Icon';
import ListGroup from '../../Controls/ListGroup';
import ListRow from '../../Controls/ListRow';
import Touchable from '../../Controls/Touchable';

interface Props {
  label: string;
  options: string[];
  value: string;
  onChange(value: string): void;
}

/** A single choice among options that are too long for a `ToggleGroup`. */
export default function RadioList({label, options, value, onChange}: Props) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(option => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option)}>
              <ListRow
                label={option}
                leading={
                  <Icon
                    icon={isSelected ? faCircleCheck : faCircle}
                    size={22}
                    color={isSelected ? 'primary' : 'controlBorder'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}
