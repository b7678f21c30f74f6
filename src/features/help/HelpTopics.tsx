import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicList } from './TopicList';

export function CommunityRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <TopicList
      heading={t('help.rules.heading')}
      topics={t('help.rules', { returnObjects: true })}
      icons={{
        ownWork: 'brush-outline',
        respect: 'happy-outline',
        commitment: 'ribbon-outline',
        reporting: 'flag-outline',
      }}
    />
  );
}

export function SafetyAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <TopicList
      tone="success"
      heading={t('help.safety.heading')}
      topics={t('help.safety', { returnObjects: true })}
      icons={{
        payment: 'wallet-outline',
        delivery: 'cube-outline',
        credentials: 'key-outline',
        children: 'people-outline',
      }}
    />
  );
}

export function DataPolicy(): ReactElement {
  const { t } = useTranslation();
  return (
    <TopicList
      tone="neutral"
      heading={t('help.data.heading')}
      topics={t('help.data', { returnObjects: true })}
      icons={{
        public: 'globe-outline',
        shared: 'chatbubbles-outline',
        private: 'lock-closed-outline',
        deletion: 'trash-outline',
      }}
    />
  );
}
