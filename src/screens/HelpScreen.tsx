import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { ContactSection } from '../features/help/ContactSection';
import { CommunityRules, DataPolicy, SafetyAdvice } from '../features/help/HelpTopics';
import { useCurrentUser } from '../hooks/useSession';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  // A hidden user is sent here for the contact address.
  const isContactFirst = useCurrentUser()?.status === 'hidden';
  return (
    <Screen header={<ScreenHeader title={t('help.title')} />}>
      <ScrollContent>
        {isContactFirst && <ContactSection />}
        <CommunityRules />
        <SafetyAdvice />
        <DataPolicy />
        {!isContactFirst && <ContactSection />}
      </ScrollContent>
    </Screen>
  );
}
