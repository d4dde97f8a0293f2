import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';

import { AppText, Icon, Row } from '@/components/ui';

const APPEARANCES = {
  passed: { icon: faCircleCheck, color: 'success' },
  failed: { icon: faCircleXmark, color: 'danger' },
  unknown: { icon: faCircleInfo, color: 'textSecondary' },
} as const;

interface CheckRowProps {
  title: string;
  description: string;
  outcome: keyof typeof APPEARANCES;
  action?: { label: string; onPress(): void };
}

export function CheckRow({ title, description, outcome, action }: CheckRowProps) {
  return (
    <Row
      title={title}
      subtitle={description}
      label={[title, description, action?.label].filter(Boolean).join(', ')}
      leading={<Icon {...APPEARANCES[outcome]} size={24} />}
      onPress={action?.onPress}
    >
      {action && (
        <AppText variant="meta" weight="bold" color="accent">
          {action.label}
        </AppText>
      )}
    </Row>
  );
}
