import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenReportCount} from '../../../lib/Hooks/useModeration';
import {spacing} from '../../../styles/layout';
import ScreenHeader from '../../Controls/ScreenHeader';
import ToggleGroup from '../../Controls/ToggleGroup';
import DrawsSection from './Draws/DrawsSection';
import ReportsSection from './Reports/ReportsSection';
import ThemesSection from './Themes/ThemesSection';

// Each section renders the `Screen`, because each has its own footer.
const SECTIONS = {
  themes: ThemesSection,
  reports: ReportsSection,
  draws: DrawsSection,
};

export default function AdminScreen() {
  const [sectionName, setSectionName] =
    useState<keyof typeof SECTIONS>('themes');
  const openReportCount = useOpenReportCount();
  const Section = SECTIONS[sectionName];

  return (
    <Section
      header={
        <>
          <ScreenHeader title="Admin" />
          <View style={styles.toggles}>
            <ToggleGroup
              label="Admin section"
              options={[
                {value: 'themes', label: 'Themes'},
                {
                  value: 'reports',
                  label: openReportCount
                    ? `Reports · ${openReportCount}`
                    : 'Reports',
                },
                {value: 'draws', label: 'Draws'},
              ]}
              value={sectionName}
              onChange={setSectionName}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggles: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap},
});
