import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import {
  getCurrentUserQueryKey,
  updateProfileMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { zLanguage } from '../../services/api/generated/zod.gen';

/** Stores the app's language on the account, so that the server sends push and email in it. */
export function useLanguageSync(): void {
  const language = zLanguage.parse(useTranslation().i18n.language);
  const accountLanguage = useCurrentUser()?.language;
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { mutate: updateProfile } = useMutation({
    ...updateProfileMutation(),
    meta: { updatesCache: true },
    onSuccess: (user) => queryClient.setQueryData(getCurrentUserQueryKey(), user),
  });

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      updateProfile({ body: { language } });
    }
  }, [isOnline, accountLanguage, language, updateProfile]);
}
