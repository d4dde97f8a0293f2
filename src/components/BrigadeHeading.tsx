import { AppText, Stack } from '@/components/ui';

interface BrigadeHeadingProps {
  brigade: { name: string; gmina: string | null; county: string | null };
}

export function BrigadeHeading({ brigade: { name, gmina, county } }: BrigadeHeadingProps) {
  const area = [gmina && `gm. ${gmina}`, county && county !== gmina && `pow. ${county}`];

  return (
    <Stack gap="xxs">
      <AppText variant="title" role="heading">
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
