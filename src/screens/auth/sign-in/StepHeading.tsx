import { AppText, Stack } from '@/components/ui';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="sm">
      <AppText variant="title" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Stack>
  );
}
