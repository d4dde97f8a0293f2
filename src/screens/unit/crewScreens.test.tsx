import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { themes } from '@/constants/theme';
import type { MemberDetails } from '@/services/crewService';

import {
  createMemberDetails,
  createQualification,
  MEMBERSHIP_ID,
} from '../../../test/crewFixtures';
import { failWith, type FakeRoutes } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { BRIGADE_PATH, createPickedFile, renderUnitScreen } from '../../../test/unitFixtures';
import { CrewScreen } from './crew/CrewScreen';
import { MedicalCheckFormScreen } from './member/MedicalCheckFormScreen';
import { MemberMarksScreen } from './member/MemberMarksScreen';
import { MemberScreen } from './member/MemberScreen';
import { QualificationFormScreen } from './member/QualificationFormScreen';

const MEMBER_PATH = `${BRIGADE_PATH}/crew/${MEMBERSHIP_ID}`;
const params = { membershipId: MEMBERSHIP_ID };

describe('Crew', () => {
  test('announces the flags of a member', async () => {
    const items = [createMemberDetails({ medicalStatus: 'expired', ringStatus: 'blocked' })];
    await renderUnitScreen(CrewScreen, 'commander', {
      routes: { [`GET ${BRIGADE_PATH}/crew`]: { items } },
    });
    const name = 'Łukasz Bąk, Medical expired, Phone cannot ring';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('loads after a retry', async () => {
    const route = `GET ${BRIGADE_PATH}/crew`;
    const { api } = await renderUnitScreen(CrewScreen, 'member', {
      routes: { [route]: failWith(500, 'INTERNAL_ERROR') },
    });
    await screen.findByText('Could not load this');
    api.setRoutes({ [route]: { items: [createMemberDetails()] } });
    await pressButton('Try again');
    expect(await screen.findByText('Łukasz Bąk')).toBeOnTheScreen();
  });
});

describe('Member', () => {
  async function renderMember(overrides: Partial<MemberDetails>) {
    const routes = {
      [`GET ${MEMBER_PATH}`]: createMemberDetails(overrides),
      [`GET ${BRIGADE_PATH}/members/${MEMBERSHIP_ID}/engagement`]: { percent: null },
    };
    const rendered = await renderUnitScreen(MemberScreen, 'member', { params, routes });
    await screen.findByText('Engagement');
    return rendered;
  }

  test.each([
    { status: 'expiring', remainingDays: 12, text: '12 days left', tone: 'warning' },
    { status: 'expired', remainingDays: -1, text: 'Expired', tone: 'danger' },
  ] as const)(
    'shows a medical check that is $status as $tone',
    async ({ text, tone, ...expiry }) => {
      const check = {
        id: 'check-1',
        date: '2029-01-01',
        validUntil: '2030-01-01',
        isCurrent: true,
      };
      await renderMember({ medicalChecks: [{ ...check, ...expiry }] });
      expect(screen.getByText(text)).toHaveStyle({ color: themes.light.tones[tone].text });
    },
  );

  test('omits medical checks that the viewer may not read', async () => {
    await renderMember({ medicalChecks: null });
    expect(screen.queryByText('Medical checks')).toBeNull();
  });

  test('offers a member no editing', async () => {
    await renderMember({ qualifications: [createQualification()] });
    expect(screen.queryByRole('button', { name: /Add|Assign|First aid/ })).toBeNull();
  });

  test('opens the document of a qualification', async () => {
    const document = { id: 'media-1', mimeType: 'application/pdf' } as const;
    const { services } = await renderMember({
      qualifications: [createQualification({ document })],
    });
    await pressButton('Open the document: First aid');
    await waitFor(() =>
      expect(services.files.shareDownload).toHaveBeenCalledWith({
        path: `${MEMBER_PATH}/qualifications/qualification-1/document`,
        fileName: 'First aid.pdf',
        mimeType: 'application/pdf',
      }),
    );
  });
});

test.each(['marks', 'unassignedMarks'])(
  'the mark assignment says why one of %s does not apply',
  async (listName) => {
    const name = { pl: 'KPP', en: 'First aid' };
    const mark = { id: 'mark-1', label: 'KPP', name: '', color: '#0F7F33' };
    const unmetRequirements = [{ type: 'first aid', name, reason: 'expired' as const }];
    await renderUnitScreen(MemberMarksScreen, 'commander', {
      params,
      routes: {
        [`GET ${MEMBER_PATH}`]: createMemberDetails({
          [listName]: [{ ...mark, applies: false, unmetRequirements }],
        }),
        [`GET ${BRIGADE_PATH}/marks`]: { items: [{ ...mark, requiredQualNames: [name] }] },
      },
    });
    expect(await screen.findByText('Expired: First aid')).toBeOnTheScreen();
  },
);

describe('the record forms', () => {
  const routes: FakeRoutes = {
    [`GET ${MEMBER_PATH}`]: createMemberDetails(),
    [`GET ${BRIGADE_PATH}/qualification-types`]: { items: [] },
    [`POST ${MEMBER_PATH}/qualifications`]: {},
    [`POST ${MEMBER_PATH}/medical-checks`]: {},
    'POST /media': { id: 'media-1' },
  };

  test('save a custom qualification with its document', async () => {
    const { api, services } = await renderUnitScreen(QualificationFormScreen, 'commander', {
      params,
      routes,
    });
    jest
      .mocked(services.files.pickDocument)
      .mockResolvedValue(createPickedFile('kurs.pdf', 'application/pdf'));
    await fireEvent.press(await screen.findByRole('radio', { name: 'Other…' }));
    await fireEvent.changeText(screen.getByLabelText('Qualification name'), 'Pilarz');
    await pressButton('Attach a document');
    await screen.findByText('kurs.pdf');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
    await pressButton('Save');
    await screen.findByText('Previous screen');
    expect(api.getRequests(`POST ${MEMBER_PATH}/qualifications`)[0]?.body).toEqual({
      type: 'Pilarz',
      validUntil: null,
      documentId: 'media-1',
    });
  });

  test('derive the validity of a medical check from its date', async () => {
    const { api } = await renderUnitScreen(MedicalCheckFormScreen, 'commander', { params, routes });
    await fireEvent.changeText(
      await screen.findByLabelText('Examination date'),
      '2024-02-29T12:00Z',
    );
    await fireEvent.press(screen.getByRole('radio', { name: '+3 years' }));
    await pressButton('Save');
    await screen.findByText('Previous screen');
    expect(api.getRequests(`POST ${MEMBER_PATH}/medical-checks`)[0]?.body).toEqual({
      date: '2024-02-29',
      validUntil: '2027-02-28',
    });
  });

  test('report a record that was deleted', async () => {
    await renderUnitScreen(MedicalCheckFormScreen, 'commander', {
      params: { ...params, checkId: 'deleted' },
      routes,
    });
    expect(await screen.findByText('This entry no longer exists')).toBeOnTheScreen();
  });
});
