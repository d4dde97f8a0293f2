import alarm from './alarm.json';
import auth from './auth.json';
import board from './board.json';
import brigade from './brigade.json';
import common from './common.json';
import guidance from './guidance.json';
import incidents from './incidents.json';
import map from './map.json';
import menu from './menu.json';
import portal from './portal.json';
import ui from './ui.json';
import unit from './unit.json';

export const en = {
  ...common,
  ...ui,
  ...auth,
  ...menu,
  ...map,
  ...brigade,
  ...unit,
  ...alarm,
  ...guidance,
  ...incidents,
  ...board,
  ...portal,
};
