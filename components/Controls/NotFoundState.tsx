import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useNavigation} from '@react-navigation/native';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  icon: IconDefinition;
  message: string;
}

export default function NotFoundState({icon, message}: Props) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} tone="neutral" title="Not found" message={message}>
      <Button label="Go back" onPress={navigation.goBack} />
    </EmptyState>
  );
}
