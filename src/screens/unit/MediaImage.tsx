import { Image } from 'expo-image';

import { resolveApiUrl } from '@/constants/config';
import { createStyles, radii } from '@/constants/theme';

const FADE_DURATION_MS = 150;

interface MediaImageProps {
  /** Relative to the API's address. */
  url: string;
  /** Omit it when adjacent text names the image. */
  label?: string;
  aspectRatio?: number;
}

export function MediaImage({ url, label = '', aspectRatio = 16 / 9 }: MediaImageProps) {
  const styles = useStyles();

  return (
    <Image
      source={resolveApiUrl(url)}
      accessible={label !== ''}
      accessibilityLabel={label}
      transition={FADE_DURATION_MS}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: '100%',
    maxWidth: 560,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
