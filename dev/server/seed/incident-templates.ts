import type { IncidentClass } from '../../../server/src/modules/alarms/tables.ts';

interface IncidentTemplate {
  type: string;
  incidentClass: IncidentClass;
  reportedClass?: IncidentClass;
  /** The typical time on scene. */
  minutes: number;
  /** The season, from 1 for January. Absent means all year. */
  months?: number[];
  description: string;
}

export const INCIDENT_TEMPLATES: IncidentTemplate[] = [
  {
    type: 'Pożar sadzy w kominie',
    incidentClass: 'P',
    minutes: 70,
    months: [11, 12, 1, 2, 3],
    description:
      'Wygaszono piec, usunięto sadzę z przewodu. Strop sprawdzono kamerą termowizyjną, pomiar CO w normie.',
  },
  {
    type: 'Pożar traw',
    incidentClass: 'P',
    minutes: 45,
    months: [3, 4, 5, 8],
    description:
      'Paliło się około 20 arów nieużytków. Podano jeden prąd wody, obrzeża dogaszono tłumicami.',
  },
  {
    type: 'Pożar lasu',
    incidentClass: 'P',
    minutes: 170,
    months: [4, 6, 7, 8],
    description: 'Pożar poszycia. Podano dwa prądy wody, pogorzelisko przekazano leśniczemu.',
  },
  {
    type: 'Pożar budynku gospodarczego',
    incidentClass: 'P',
    minutes: 150,
    description: 'Podano dwa prądy wody w natarciu i jeden w obronie domu. Zasilanie z hydrantu.',
  },
  {
    type: 'Wypadek drogowy',
    incidentClass: 'MZ',
    minutes: 80,
    description:
      'Zabezpieczono miejsce zdarzenia, udzielono KPP jednej osobie, odłączono akumulatory.',
  },
  {
    type: 'Plama ropopochodna',
    incidentClass: 'MZ',
    minutes: 40,
    description: 'Plamę na długości 150 m zneutralizowano sorbentem.',
  },
  {
    type: 'Powalone drzewo',
    incidentClass: 'MZ',
    minutes: 35,
    description: 'Drzewo pocięto i usunięto z jezdni.',
  },
  {
    type: 'Zalana posesja',
    incidentClass: 'MZ',
    minutes: 110,
    months: [5, 6, 7],
    description: 'Wypompowano wodę z piwnicy, udrożniono przepust.',
  },
  {
    type: 'Pomoc PRM',
    incidentClass: 'MZ',
    minutes: 25,
    description: 'Pomoc w zniesieniu pacjenta do karetki.',
  },
  {
    type: 'Czujka dymu',
    incidentClass: 'P',
    reportedClass: 'AF',
    minutes: 15,
    months: [1, 2, 6, 9, 10, 12],
    description: 'Budynek sprawdzono, zagrożenia nie stwierdzono.',
  },
  {
    type: 'Ćwiczenia',
    incidentClass: 'C',
    minutes: 120,
    months: [1, 4, 5, 9, 10],
    description: 'Sprawianie linii gaśniczych i praca w aparatach.',
  },
  {
    type: 'Zabezpieczenie rejonu',
    incidentClass: 'PZR',
    minutes: 180,
    months: [7, 8, 12],
    description: 'Dyżur w JRG na czas działań jej zastępów.',
  },
];
