import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormLayout } from '../components/forms/FormLayout';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/layout/Screen';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { FormHeading } from '../features/auth/FormHeading';
import { SignInForm } from '../features/auth/SignInForm';
import { useSessionState } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';

const GALLERY_IMAGE = require('../../assets/sign-in-gallery.jpg');
const GALLERY_ASPECT_RATIO = 1170 / 708;
const MINIMUM_GALLERY_HEIGHT = 96;
// On a short screen the picture is cropped to leave this much height to the form.
const FORM_HEIGHT = 470;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const hasExpired = useSessionState().status === 'expired';
  const { action, name = t('auth.signIn.unnamedArtist') } = route.params ?? {};
  const galleryHeight = Math.max(
    MINIMUM_GALLERY_HEIGHT,
    Math.min(width / GALLERY_ASPECT_RATIO, height - FORM_HEIGHT),
  );
  return (
    <Screen background="surface">
      <FormLayout contentStyle={styles.content}>
        <View style={styles.gallery}>
          <Image source={GALLERY_IMAGE} style={{ height: galleryHeight }} />
          <IconButton
            icon="close"
            label={t('common.close')}
            isOverlay
            onPress={navigation.goBack}
            style={styles.closeButton}
          />
        </View>
        <FormHeading
          title={action ? t(`auth.signIn.titles.${action}`, { name }) : t('auth.signIn.title')}
          message={t(hasExpired ? 'auth.signIn.expired' : 'states.guestMessage')}
        />
        <SignInForm />
      </FormLayout>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingTop: 0, paddingHorizontal: spacing.xl },
  gallery: { marginHorizontal: -spacing.xl, backgroundColor: colors.navy },
  closeButton: { position: 'absolute', top: spacing.sm, left: 10 },
}));
