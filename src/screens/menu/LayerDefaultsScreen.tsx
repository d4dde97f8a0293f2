import { useTranslation } from 'react-i18next';

import { BackHeader, RowGroup, Screen, SwitchRow } from '@/components/ui';
import { LAYER_ICONS, LAYER_ORDER } from '@/screens/map/layers/layerIcons';
import { updateSettings, useSettingsStore } from '@/services/local/settingsStore';

export function LayerDefaultsScreen() {
  const { t } = useTranslation();
  const layerDefaults = useSettingsStore((settings) => settings.layerDefaults);

  return (
    <Screen header={<BackHeader title={t('menu.layers.title')} />} offlineBanner={false}>
      <RowGroup footer={t('menu.layers.footer')}>
        {LAYER_ORDER.map((layer) => (
          <SwitchRow
            key={layer}
            icon={LAYER_ICONS[layer]}
            title={t(`map.layers.${layer}.name`)}
            value={layerDefaults[layer]}
            onValueChange={(isEnabled) =>
              updateSettings({ layerDefaults: { ...layerDefaults, [layer]: isEnabled } })
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
