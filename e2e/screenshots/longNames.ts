export const LONG_PERSON_NAME = 'Aleksandra Brzęczyszczykiewicz-Wiśniewska';
export const LONG_BRIGADE_NAME = 'OSP Wólka Sobieszyńska-Kolonia Druga';
export const LONG_INCIDENT = {
  type: 'Wypadek drogowy, osoby zakleszczone w pojeździe ciężarowym',
  address: 'DK42 km 95+400, skrzyżowanie z drogą na Niwiska Górne',
};
