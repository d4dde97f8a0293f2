import { AppText, Stack } from '@/components/ui';

/** At the size of a title, a small phone would break such a word in the middle. */
const LONG_WORD_PATTERN = /[^\s-]{16}/;

interface BrigadeHeadingProps {
  brigade: { name: string; gmina: string | null; county: string | null };
}

export function BrigadeHeading({ brigade: { name, gmina, county } }: BrigadeHeadingProps) {
  const area = [gmina && `gm. ${gmina}`, county && county !== gmina && `pow. ${county}`];

  return (
    <Stack gap="xxs">
      <AppText variant={LONG_WORD_PATTERN.test(name) ? 'section' : 'title'} role="heading">
        {name}
      </AppText>
      {area.some(Boolean) && (
        <AppText variant="meta" color="textSecondary">
          {area.filter(Boolean).join(', ')}
        </AppText>
      )}
    </Stack>
  );
}
