import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

import { getRescueSystemChoice } from './detailsValues';
import { EditButton } from './EditButton';

const SHOWN_FIELDS = [
  'name',
  'officialName',
  'inRescueSystem',
  'foundedYear',
  'crewCount',
  'address',
  'gmina',
  'county',
  'phone',
  'email',
] as const;

export function DetailsSection({ brigade }: { brigade: ApiSchema<'BrigadeCard'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const values = {
    ...brigade,
    inRescueSystem: t(`unit.details.${getRescueSystemChoice(brigade.inRescueSystem)}`),
  };

  return (
    <Section
      title={t('unit.details.section')}
      action={
        <EditButton
          label={t('unit.details.edit')}
          onPress={() => navigation.navigate('BrigadeDetailsForm')}
        />
      }
    >
      <RowGroup footer={t('unit.details.publicHint')}>
        {SHOWN_FIELDS.map((field) => (
          <View key={field} accessible style={styles.fact}>
            <AppText variant="meta" color="textSecondary">
              {t(`unit.details.${field}`)}
            </AppText>
            <AppText weight="medium" color={brigade[field] === null ? 'textSecondary' : 'text'}>
              {values[field] ?? t('unit.details.unknown')}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: spacing.sm } });
