import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { ContactSection } from '../features/help/ContactSection';
import { CommunityRules, DataPolicy, SafetyAdvice } from '../features/help/HelpTopics';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('help.title')} />}>
      <ScrollContent>
        <CommunityRules />
        <SafetyAdvice />
        <DataPolicy />
        <ContactSection />
      </ScrollContent>
    </Screen>
  );
}
