import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faShuffle} from '@fortawesome/free-solid-svg-icons/faShuffle';
import {useState, type ReactNode} from 'react';
import {formatDate} from '../../../../lib/Helpers/dateHelper';
import {
  canRunDraw,
  describeDraw,
  getWinnerCountError,
} from '../../../../lib/Helpers/prizeDrawHelper';
import {formatQuantity} from '../../../../lib/Helpers/textHelper';
import {useAdminRefresh} from '../../../../lib/Hooks/useAdminRefresh';
import {useRunDraw} from '../../../../lib/Hooks/usePrizeDraws';
import {useServices} from '../../../../lib/Hooks/useServices';
import type {PrizeDrawResponse} from '../../../../types/ApiSchema';
import Button from '../../../Controls/Button';
import Callout from '../../../Controls/Callout';
import InlineError from '../../../Controls/InlineError';
import NumberStepper from '../../../Controls/NumberStepper';
import PrizeDrawBanner from '../../../Controls/PrizeDrawBanner';
import Screen from '../../../Controls/Screen';
import ScreenScrollView from '../../../Controls/ScreenScrollView';
import EligibleMemberList from './EligibleMemberList';
import WinnerList from './WinnerList';

interface Props {
  draw: PrizeDrawResponse;
  header: ReactNode;
  onDrawStart(month: string): void;
  /** Shown below the draw. */
  children: ReactNode;
}

export default function DrawDetail({
  draw,
  header,
  onDrawStart,
  children,
}: Props) {
  const {dialogs} = useServices();
  const {isPending, mutate} = useRunDraw();
  const [winnerCountText, setWinnerCountText] = useState('1');
  const winnerCountError = getWinnerCountError(
    winnerCountText,
    draw.eligibleCount,
  );
  const {status, summary} = describeDraw(draw);

  async function confirmDraw(): Promise<void> {
    const winnerCount = Number(winnerCountText);
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Run ${formatDate(draw.month, 'month')}'s draw?`,
      message: `This picks ${formatQuantity(winnerCount, 'winner')} from ${formatQuantity(draw.eligibleCount, 'member')} and tells them straight away. It can't be run again.`,
      confirmLabel: 'Run draw',
    });
    if (isConfirmed) {
      onDrawStart(draw.month);
      mutate({month: draw.month, winnerCount});
    }
  }

  const footer = canRunDraw(draw) && (
    <>
      <InlineError message={winnerCountError} />
      <Button
        label="Run draw"
        icon={faShuffle}
        isLoading={isPending}
        isDisabled={Boolean(winnerCountError)}
        onPress={confirmDraw}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView onRefresh={useAdminRefresh()}>
        <PrizeDrawBanner
          overline={status}
          title={formatDate(draw.month, 'monthYear')}
          message={summary}
        />
        {canRunDraw(draw) && (
          <NumberStepper
            label="Winners"
            description="Picked at random, once"
            value={winnerCountText}
            minimum={1}
            maximum={draw.eligibleCount}
            onChange={setWinnerCountText}
          />
        )}
        {draw.state === 'drawn' ? (
          <WinnerList draw={draw} />
        ) : (
          <EligibleMemberList draw={draw} />
        )}
        {draw.prizeDescription ? (
          <Callout
            icon={faGift}
            title="Prize"
            message={draw.prizeDescription}
          />
        ) : null}
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
