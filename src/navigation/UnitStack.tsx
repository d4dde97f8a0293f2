import type { PathConfigMap } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IntakeKeysScreen } from '@/screens/alarm/intake/IntakeKeysScreen';
import { CrewScreen } from '@/screens/unit/crew/CrewScreen';
import { BrigadeDetailsFormScreen } from '@/screens/unit/details/BrigadeDetailsFormScreen';
import { BrigadeDetailsScreen } from '@/screens/unit/details/BrigadeDetailsScreen';
import { PhotoFormScreen } from '@/screens/unit/details/PhotoFormScreen';
import { StationFormScreen } from '@/screens/unit/details/StationFormScreen';
import { DisplayLinksScreen } from '@/screens/unit/DisplayLinksScreen';
import { JoinRequestsScreen } from '@/screens/unit/join-requests/JoinRequestsScreen';
import { MarkFormScreen } from '@/screens/unit/marks/MarkFormScreen';
import { MarksScreen } from '@/screens/unit/marks/MarksScreen';
import { MedicalCheckFormScreen } from '@/screens/unit/member/MedicalCheckFormScreen';
import { MemberMarksScreen } from '@/screens/unit/member/MemberMarksScreen';
import { MemberScreen } from '@/screens/unit/member/MemberScreen';
import { QualificationFormScreen } from '@/screens/unit/member/QualificationFormScreen';
import { UnitScreen } from '@/screens/unit/UnitScreen';
import { VehicleFormScreen } from '@/screens/unit/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '@/screens/unit/vehicles/VehiclesScreen';

import { BrigadeStack } from './BrigadeStack';
import { Stack } from './stack';

/** A form route without its record's id creates a new record. */
export type UnitParamList = {
  Unit: undefined;
  Crew: { filter?: string } | undefined;
  Member: { membershipId: string };
  MemberMarks: { membershipId: string };
  QualificationForm: { membershipId: string; qualificationId?: string };
  MedicalCheckForm: { membershipId: string; checkId?: string };
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string } | undefined;
  Marks: undefined;
  MarkForm: { markId?: string } | undefined;
  BrigadeDetails: undefined;
  BrigadeDetailsForm: undefined;
  StationForm: undefined;
  PhotoForm: { photoId: string };
  JoinRequests: undefined;
  IntakeKeys: undefined;
  DisplayLinks: undefined;
};

export const unitPaths: PathConfigMap<UnitParamList> = {
  Unit: '',
  Crew: 'crew',
  Member: 'crew/:membershipId',
  MemberMarks: 'crew/:membershipId/marks',
  QualificationForm: 'crew/:membershipId/qualification/:qualificationId?',
  MedicalCheckForm: 'crew/:membershipId/medical-check/:checkId?',
  Vehicles: 'vehicles',
  VehicleForm: 'vehicle/:vehicleId?',
  Marks: 'marks',
  MarkForm: 'mark/:markId?',
  BrigadeDetails: 'details',
  BrigadeDetailsForm: 'details/edit',
  StationForm: 'details/station',
  PhotoForm: 'details/photos/:photoId',
  JoinRequests: 'join-requests',
  IntakeKeys: 'intake-keys',
  DisplayLinks: 'display-links',
};

export const unitScreens = (
  <Stack.Group>
    <Stack.Screen name="Unit" component={UnitScreen} />
    <Stack.Screen name="Crew" component={CrewScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="MemberMarks" component={MemberMarksScreen} />
    <Stack.Screen name="QualificationForm" component={QualificationFormScreen} />
    <Stack.Screen name="MedicalCheckForm" component={MedicalCheckFormScreen} />
    <Stack.Screen name="Vehicles" component={VehiclesScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="Marks" component={MarksScreen} />
    <Stack.Screen name="MarkForm" component={MarkFormScreen} />
    <Stack.Screen name="BrigadeDetails" component={BrigadeDetailsScreen} />
    <Stack.Screen name="BrigadeDetailsForm" component={BrigadeDetailsFormScreen} />
    <Stack.Screen name="StationForm" component={StationFormScreen} />
    <Stack.Screen name="PhotoForm" component={PhotoFormScreen} />
    <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
    <Stack.Screen name="IntakeKeys" component={IntakeKeysScreen} />
    <Stack.Screen name="DisplayLinks" component={DisplayLinksScreen} />
  </Stack.Group>
);

export function UnitStack() {
  const { t } = useTranslation();
  return <BrigadeStack title={t('common.tabs.unit')}>{unitScreens}</BrigadeStack>;
}
