import { useRoute } from '@react-navigation/native';

import { PageTitle, Screen } from '@/components/ui';

export function PendingScreen() {
  return <Screen header={<PageTitle title={useRoute().name} />}>{null}</Screen>;
}
