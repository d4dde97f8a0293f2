import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { useTranslation } from 'react-i18next';

import { type IconDefinition, type Option, Row, RowGroup, showActionMenu } from '@/components/ui';
import { useSaveLanguage } from '@/hooks/useAccount';
import { useHasPhoneFeatures } from '@/hooks/usePhoneFeatures';
import { useIsSignedIn } from '@/hooks/useSession';
import { resolveLanguage } from '@/locales/i18n';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import { updateSettings, useSettingsStore, type Settings } from '@/services/local/settingsStore';

const LANGUAGES = ['system', 'pl', 'en'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsGroup() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const isSignedIn = useIsSignedIn();
  const { language, appearance } = useSettingsStore();
  const hasSoundTest = useHasPhoneFeatures();
  const saveLanguage = useSaveLanguage();

  function changeLanguage(value: Settings['language']) {
    updateSettings({ language: value });
    if (isSignedIn) saveLanguage.mutate({ language: resolveLanguage(value) });
  }

  return (
    <RowGroup title={t('menu.settings')}>
      {isSignedIn && hasSoundTest && (
        <Row
          icon={faVolumeHigh}
          title={t('menu.soundTest')}
          onPress={() => navigation.navigate('AlertCheck')}
        />
      )}
      <Row
        icon={faLayerGroup}
        title={t('menu.layers.title')}
        selected={isDetailRoute('LayerDefaults')}
        onPress={() => navigation.navigate('LayerDefaults')}
      />
      <OptionRow
        icon={faGlobe}
        title={t('menu.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`menu.language.${value}`) }))}
        value={language}
        onChange={changeLanguage}
      />
      <OptionRow
        icon={faCircleHalfStroke}
        title={t('menu.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`menu.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </RowGroup>
  );
}

interface OptionRowProps<Value> {
  icon: IconDefinition;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionRow<Value>({ icon, title, options, value, onChange }: OptionRowProps<Value>) {
  const actions = options.map((option) => ({
    label: option.label,
    checked: option.value === value,
    onPress: () => onChange(option.value),
  }));

  return (
    <Row
      icon={icon}
      title={title}
      value={actions.find(({ checked }) => checked)?.label}
      onPress={() => showActionMenu({ title, actions })}
    />
  );
}
