import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {ERROR_MESSAGES} from '../../lib/Helpers/errorMessageHelper';
import Callout from './Callout';

export default function SuspensionNotice() {
  return (
    <Callout
      icon={faBan}
      tone="warning"
      title={ERROR_MESSAGES.account_suspended}
    />
  );
}
