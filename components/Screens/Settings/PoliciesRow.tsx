import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {useOpenServerPage} from '../../../lib/Hooks/useOpenServerPage';
import {useServices} from '../../../lib/Hooks/useServices';
import ListRow from '../../Controls/ListRow';

const TITLE = 'Privacy and terms';
const POLICIES = [
  {label: 'Privacy policy', icon: faShieldHalved, path: '/privacy'},
  {label: 'Terms and community rules', icon: faFileLines, path: '/terms'},
  {label: 'Prize draw rules', icon: faTicket, path: '/prize-draw-rules'},
];

export default function PoliciesRow() {
  const {dialogs} = useServices();
  const openServerPage = useOpenServerPage();
  const actions = POLICIES.map(({path, ...action}) => ({
    ...action,
    onPress: () => openServerPage(path),
  }));
  return (
    <ListRow
      icon={faShieldHalved}
      label={TITLE}
      onPress={() => dialogs.showMenu(TITLE, actions)}
    />
  );
}
