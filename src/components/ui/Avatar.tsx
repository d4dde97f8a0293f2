import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/constants/theme';
import { getInitials } from '@/models/initials';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

function getColorIndex(name: string, colorCount: number): number {
  return [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0) % colorCount;
}

/** The initials stay underneath the photo, so they show while it loads and when it fails. */
export function Avatar({ name, imageUrl, size = 44 }: AvatarProps) {
  const { avatarColors } = useTheme();
  const backgroundColor = avatarColors[getColorIndex(name, avatarColors.length)];
  const fontSize = Math.round(size * 0.36);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {name.trim() === '' ? (
        <Icon icon={faUser} size={fontSize} color="textSecondary" />
      ) : (
        <AppText weight="bold" allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
          {getInitials(name)}
        </AppText>
      )}
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
