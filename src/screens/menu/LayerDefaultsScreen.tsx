import { useTranslation } from 'react-i18next';

import { RowGroup, Screen, StackHeader, SwitchRow } from '@/components/ui';
import { MAP_LAYERS, updateSettings, useSettingsStore } from '@/services/local/settingsStore';

export function LayerDefaultsScreen() {
  const { t } = useTranslation();
  const layerDefaults = useSettingsStore((settings) => settings.layerDefaults);

  return (
    <Screen header={<StackHeader title={t('menu.layers.title')} />} offlineBanner={false}>
      <RowGroup footer={t('menu.layers.footer')}>
        {MAP_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            title={t(`menu.layers.${layer}`)}
            value={layerDefaults[layer]}
            onValueChange={(isEnabled) => updateSettings({ layerDefaults: { ...layerDefaults, [layer]: isEnabled } })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
