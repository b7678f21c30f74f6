import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AttachPhotoButton } from './AttachPhotoButton';
import { useSendQueue } from './useSendQueue';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { fontFamilies, radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { usePushPermission } from '../../hooks/usePushPermission';
import { zMessageSendFrame } from '../../services/api/generated/zod.gen';
import { countCharacters, normalizeText } from '../../utils/text';

const CHARACTER_LIMIT =
  zMessageSendFrame.shape.text.unwrap().unwrap().unwrap().maxLength ?? Infinity;

/** Holds the draft itself, so that a keystroke re-renders nothing else. */
export function Composer({ recipientId }: { recipientId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const queue = useSendQueue();
  const { promptForPushOnce } = usePushPermission();
  const [draft, setDraft] = useState(queue.draftByRecipientId.get(recipientId) ?? '');
  const characterCount = countCharacters(draft);
  const isTooLong = characterCount > CHARACTER_LIMIT;
  useChangeAnnouncement(
    isTooLong ? t('validation.maximumLength', { count: CHARACTER_LIMIT }) : null,
  );

  function updateDraft(text: string): void {
    queue.draftByRecipientId.set(recipientId, text);
    setDraft(text);
  }

  function sendDraft(): void {
    queue.enqueueText(recipientId, normalizeText(draft));
    updateDraft('');
    promptForPushOnce();
  }

  return (
    <BottomBar needsConnection={false}>
      {isTooLong && (
        <AppText role="alert" variant="secondary" color="error" isCentered>
          {t('chat.tooLong', { count: characterCount, limit: CHARACTER_LIMIT })}
        </AppText>
      )}
      <View style={styles.controls}>
        <AttachPhotoButton recipientId={recipientId} />
        <TextInput
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          multiline
          value={draft}
          onChangeText={updateDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          color="onPrimary"
          isDisabled={characterCount === 0 || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -10, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 132,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant,
  },
  sendButton: { borderRadius: radii.circle, backgroundColor: colors.primary },
}));
