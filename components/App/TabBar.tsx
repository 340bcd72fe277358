import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faCircleUser} from '@fortawesome/free-solid-svg-icons/faCircleUser';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Platform, View} from 'react-native';
import {useOpenDrawingForm} from '../../lib/Hooks/useOpenDrawingForm';
import {radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import type {TabParamList} from '../../types/Navigation';
import AppText from '../Controls/AppText';
import Icon from '../Controls/Icon';
import Touchable from '../Controls/Touchable';

const TAB_ICONS = {
  Feed: faImages,
  Today: faCalendarCheck,
  Challenges: faBullseye,
  Gallery: faCircleUser,
};
const POST_BUTTON_INDEX = 2;
// iOS has no trait for `tab`, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const openDrawingForm = useOpenDrawingForm();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textSecondary';

    function selectTab(): void {
      // The selected tab's list scrolls to the top on this event.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}>
        <Icon
          icon={TAB_ICONS[route.name as keyof TabParamList]}
          size={22}
          color={color}
        />
        <AppText variant="caption" color={color} allowFontScaling={false}>
          {route.name}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.slice(0, POST_BUTTON_INDEX)}
      <Touchable
        role={TAB_ROLE}
        aria-selected={false}
        onPress={openDrawingForm}
        style={styles.tab}>
        <View style={styles.postCircle}>
          <Icon icon={faPlus} size={20} color="onPrimary" />
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}>
          Post
        </AppText>
      </Touchable>
      {tabs.slice(POST_BUTTON_INDEX)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tight,
    height: 56,
    paddingBottom: 7,
  },
  postCircle: {
    position: 'absolute',
    top: -23,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
