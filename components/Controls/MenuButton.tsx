import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {useServices} from '../../lib/Hooks/useServices';
import type {MenuAction} from '../../lib/Services/dialogService';
import IconButton from './IconButton';

interface Props {
  label: string;
  menuTitle: string;
  actions: MenuAction[];
  isDisabled?: boolean;
}

export default function MenuButton({
  menuTitle,
  actions,
  ...buttonProps
}: Props) {
  const {dialogs} = useServices();
  return (
    <IconButton
      {...buttonProps}
      icon={faEllipsis}
      onPress={() => dialogs.showMenu(menuTitle, actions)}
    />
  );
}
