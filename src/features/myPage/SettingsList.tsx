import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRow } from './PreferenceRow';
import { useSignOut } from './useSignOut';
import { ListGroup, ListRow } from '../../components/ListRow';
import { type Preferences, usePreferences } from '../../context/PreferencesContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSignedIn } from '../../hooks/useSession';

const APPEARANCES: Preferences['appearance'][] = ['system', 'light', 'dark'];
const LANGUAGES: Preferences['language'][] = ['system', 'ko', 'en'];

export function SettingsList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const { preferences, updatePreferences } = usePreferences();
  const confirmSignOut = useSignOut();
  return (
    <ListGroup>
      {isSignedIn && (
        <ListRow
          icon="notifications-outline"
          label={t('myPage.notificationSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <PreferenceRow
        icon="moon-outline"
        label={t('myPage.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`myPage.appearances.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <PreferenceRow
        icon="language-outline"
        label={t('myPage.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`myPage.languages.${value}`) }))}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      {isSignedIn && (
        <ListRow
          icon="ban-outline"
          label={t('myPage.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon="lock-closed-outline"
          label={t('myPage.account')}
          onPress={() => navigation.navigate('Account')}
        />
      )}
      <ListRow
        icon="help-circle-outline"
        label={t('myPage.help')}
        onPress={() => navigation.navigate('Help')}
      />
      {isSignedIn && (
        <ListRow
          icon="log-out-outline"
          label={t('myPage.signOut.label')}
          onPress={confirmSignOut}
        />
      )}
    </ListGroup>
  );
}
