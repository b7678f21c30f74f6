import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import type { LocalPhoto } from '../../components/photos/compressPhoto';
import type { PhotoPicker } from '../../components/photos/usePhotoPicker';
import { radii, spacing } from '../../constants/theme';
import type { CurrentUser } from '../../services/api/generated';

export const AVATAR_SIZE = 96;

export type AvatarChange = 'unchanged' | 'removed' | LocalPhoto;

interface AvatarEditorProps {
  user: CurrentUser;
  value: AvatarChange;
  picker: PhotoPicker;
  onRemove(): void;
}

export function AvatarEditor({ user, value, picker, onRemove }: AvatarEditorProps): ReactElement {
  const { t } = useTranslation();
  const localUri = typeof value === 'object' ? value.uri : null;
  const avatarUrl = value === 'unchanged' ? user.avatarUrl : null;
  const hasPhoto = Boolean(localUri ?? avatarUrl);
  return (
    <View style={styles.editor}>
      {localUri ? (
        <Image source={localUri} style={styles.photo} />
      ) : (
        <Avatar user={{ ...user, avatarUrl }} size={AVATAR_SIZE} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          size="small"
          icon="camera-outline"
          label={t(hasPhoto ? 'myPage.profile.changePhoto' : 'photos.add')}
          isLoading={picker.isPreparing}
          onPress={picker.openPicker}
        />
        {hasPhoto && (
          <Button
            variant="neutral"
            size="small"
            label={t('myPage.profile.removePhoto')}
            onPress={onRemove}
          />
        )}
      </View>
      {picker.pickerSheets}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md },
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.circle },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
