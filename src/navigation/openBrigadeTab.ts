import { navigationRef } from './navigationRef';
import { switchBrigade } from './switchBrigade';
import type { RootParamList } from './types';

/** The tabs show the selected brigade, so it is switched first. */
export function openBrigadeTab(brigadeId: string, tab: RootParamList['Tabs']): void {
  void switchBrigade(brigadeId, () => navigationRef.navigate('Tabs', tab, { pop: true }));
}

export function openUnitTab(brigadeId: string): void {
  openBrigadeTab(brigadeId, { screen: 'UnitTab', params: { screen: 'Unit', pop: true } });
}

export function openMemberPage(brigadeId: string, membershipId: string): void {
  openBrigadeTab(brigadeId, {
    screen: 'UnitTab',
    params: { screen: 'Member', params: { membershipId }, initial: false },
  });
}
