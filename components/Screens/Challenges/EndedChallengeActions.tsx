import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {StyleSheet, View} from 'react-native';
import {useChallengeActions} from '../../../lib/Hooks/useChallengeActions';
import {spacing} from '../../../styles/layout';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import ExtendChallengeButton from './ExtendChallengeButton';

interface Props {
  challenge: ChallengeResponse;
  isCompact?: boolean;
}

export default function EndedChallengeActions({challenge, isCompact}: Props) {
  const {archiveChallenge, isPending} = useChallengeActions(challenge);
  return (
    <View style={styles.row}>
      <ExtendChallengeButton
        challenge={challenge}
        isCompact={isCompact}
        style={styles.button}
      />
      <Button
        label="Archive"
        icon={faBoxArchive}
        variant="secondary"
        isCompact={isCompact}
        isLoading={isPending}
        onPress={archiveChallenge}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  button: {flexGrow: 1},
});
