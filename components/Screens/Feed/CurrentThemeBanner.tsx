import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {getMonth} from '../../../lib/Helpers/dateHelper';
import {getDailyIdea} from '../../../lib/Helpers/todayTextHelper';
import type {ThemeResponse} from '../../../types/ApiSchema';
import Skeleton from '../../Controls/Skeleton';
import ThemeBanner, {THEME_BANNER_MIN_HEIGHT} from '../../Controls/ThemeBanner';

interface Props {
  themeQuery: UseQueryResult<ThemeResponse | null>;
  localDate: string;
}

export default function CurrentThemeBanner({themeQuery, localDate}: Props) {
  const navigation = useNavigation();
  const {data: theme, isError} = themeQuery;
  if (theme === undefined) {
    return isError ? null : (
      <Skeleton style={{height: THEME_BANNER_MIN_HEIGHT}} />
    );
  }
  return (
    <ThemeBanner
      month={getMonth(localDate)}
      theme={theme}
      idea={getDailyIdea(theme, localDate)}
      onPress={() => navigation.navigate('PastThemes')}
    />
  );
}
