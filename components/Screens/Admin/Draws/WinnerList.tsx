import {faCopy} from '@fortawesome/free-regular-svg-icons/faCopy';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {formatAttribution} from '../../../../lib/Helpers/moderationHelper';
import {useCopyEmail} from '../../../../lib/Hooks/useCopyEmail';
import {useViewerZone} from '../../../../lib/Hooks/useLocalDate';
import type {PrizeDrawResponse} from '../../../../types/ApiSchema';
import AppText from '../../../Controls/AppText';
import Avatar from '../../../Controls/Avatar';
import IconButton from '../../../Controls/IconButton';
import ListGroup from '../../../Controls/ListGroup';
import ListRow from '../../../Controls/ListRow';

interface Props {
  draw: PrizeDrawResponse;
}

export default function WinnerList({draw}: Props) {
  const copyEmail = useCopyEmail();
  const zone = useViewerZone();

  return (
    <>
      <ListGroup title="Winners">
        {draw.winners.map(({id, handle, email, avatarUrl}) =>
          handle && email ? (
            <ListRow
              key={id}
              leading={<Avatar member={{handle, avatarUrl}} />}
              label={handle}
              description={email}
              trailing={
                <IconButton
                  icon={faCopy}
                  label={`Copy the email address of ${handle}`}
                  onPress={() => copyEmail(email)}
                />
              }
            />
          ) : (
            <ListRow key={id} icon={faUserSlash} label="Deleted account" />
          ),
        )}
      </ListGroup>
      {draw.runAt ? (
        <AppText variant="secondary" color="textSecondary">
          Drawn {formatAttribution(draw.runByHandle, draw.runAt, zone)}
        </AppText>
      ) : null}
    </>
  );
}
