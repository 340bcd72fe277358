import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {View} from 'react-native';
import {
  CHALLENGE_TEMPLATES,
  type ChallengeTemplateId,
} from '../../../lib/Helpers/challengeFormHelper';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Field from '../../Controls/Field';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';

const {heads, ink} = CHALLENGE_TEMPLATES;
const OPTIONS = [
  {id: 'heads', icon: faFaceSmile, label: heads.name, detail: 'Any pace'},
  {id: 'ink', icon: faPenNib, label: ink.name, detail: 'One a day'},
  {id: 'custom', icon: faSliders, label: 'Custom', detail: 'Your rules'},
] as const;

interface Props {
  value: ChallengeTemplateId;
  onChange(templateId: ChallengeTemplateId): void;
}

export default function TemplatePicker({value, onChange}: Props) {
  const styles = useStyles();
  return (
    <Field label="Start from">
      <View role="radiogroup" aria-label="Start from" style={styles.row}>
        {OPTIONS.map(({id, icon, label, detail}) => {
          const isSelected = id === value;
          const color = isSelected ? 'selectedText' : 'text';
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={detail}
              onPress={() => onChange(id)}
              style={[styles.option, isSelected && styles.selected]}>
              <Icon icon={icon} size={26} color={color} />
              <AppText variant="label" color={color} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {detail}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '30%',
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  label: {marginTop: spacing.tight},
}));
