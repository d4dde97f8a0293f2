import { AppText, Card } from '@/components/ui';

/** Replaces the rows of a section that has none. For a whole screen, use `EmptyState`. */
export function EmptySection({ message }: { message: string }) {
  return (
    <Card variant="filled">
      <AppText variant="meta" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}
