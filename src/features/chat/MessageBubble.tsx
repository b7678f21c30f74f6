import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type ChatMessage, isQueuedMessage } from './chatRows';
import { AppText } from '../../components/AppText';
import { RemoteImage } from '../../components/RemoteImage';
import { PRESSED_OPACITY, radii, spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';

const PHOTO_WIDTH_FRACTION = 0.58;
// A longer panorama is cropped in the bubble and shown whole in the viewer.
const MAXIMUM_ASPECT_RATIO = 2.5;

function MessagePhoto({ message }: { message: ChatMessage }): ReactElement | null {
  const { files } = useDevice();
  const longEdge = useWindowDimensions().width * PHOTO_WIDTH_FRACTION;

  function getFrame({ width, height }: { width: number; height: number }): ImageStyle {
    const scaleEdge = (edge: number): number =>
      longEdge * Math.max(edge / Math.max(width, height), 1 / MAXIMUM_ASPECT_RATIO);
    return { width: scaleEdge(width), height: scaleEdge(height), borderRadius: radii.chip };
  }

  if (!isQueuedMessage(message)) {
    const { image } = message;
    return image && <RemoteImage image={image} size="medium" style={getFrame(image)} />;
  }
  return (
    message.photo && (
      <Image
        source={files.getPersistedFileUri(message.photo.fileKey)}
        style={[getFrame(message.photo), { opacity: PRESSED_OPACITY }]}
      />
    )
  );
}

interface MessageBubbleProps {
  message: ChatMessage;
  isOwnMessage: boolean;
}

export function MessageBubble({ message, isOwnMessage }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.parts, isOwnMessage && styles.ownParts]}>
      <MessagePhoto message={message} />
      {message.text !== null && (
        <View style={[styles.bubble, isOwnMessage ? styles.ownBubble : styles.receivedBubble]}>
          <AppText color={isOwnMessage ? 'onPrimary' : 'onSurface'}>{message.text}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  parts: { alignItems: 'flex-start', gap: spacing.xs },
  ownParts: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  ownBubble: {
    borderTopRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  receivedBubble: {
    borderTopLeftRadius: spacing.xs,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
