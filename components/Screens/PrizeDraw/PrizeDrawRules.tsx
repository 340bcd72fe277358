import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faShuffle} from '@fortawesome/free-solid-svg-icons/faShuffle';
import {useOpenServerPage} from '../../../lib/Hooks/useOpenServerPage';
import Button from '../../Controls/Button';
import FeatureRow from '../../Controls/FeatureRow';
import ListGroup from '../../Controls/ListGroup';

const RULES = [
  {
    icon: faCalendarCheck,
    label: 'Draw every weekday',
    description:
      "Post to the theme from Monday to Friday all month and you're in. It's free.",
  },
  {
    icon: faShuffle,
    label: 'Everyone has the same chance',
    description: 'Winners are picked at random. Likes and skill play no part.',
  },
  {
    icon: faGift,
    label: "We'll tell you if you win",
    description:
      "You'll see it in the app, and we'll email you about the prize.",
  },
];

export default function PrizeDrawRules() {
  const openServerPage = useOpenServerPage();
  return (
    <ListGroup title="How it works">
      {RULES.map(rule => (
        <FeatureRow key={rule.label} {...rule} />
      ))}
      <Button
        label="Read the full rules"
        variant="link"
        isCompact
        onPress={() => openServerPage('/prize-draw-rules')}
      />
    </ListGroup>
  );
}
