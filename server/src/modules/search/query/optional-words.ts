const splitList = (list: string) => list.trim().split(/\s+/);

/** Street types and their abbreviations, mapped to the word that a street's name may contain. */
export const STREET_TYPES = new Map([
  ['ul', 'ulica'],
  ['ulica', 'ulica'],
  ['al', 'aleja'],
  ['aleja', 'aleja'],
  ['aleje', 'aleje'],
  ['os', 'osiedle'],
  ['osiedle', 'osiedle'],
  ['pl', 'plac'],
  ['plac', 'plac'],
]);

/** Titles of a street's patron, which sources abbreviate or omit. */
export const TITLES = splitList(`
  abp arcybiskupa biskupa bl blogoslawionego bp bpa doktora dr gen generala hetmana im imienia inz
  inzyniera kapitana kard kardynala kpt krola krolowej ks ksiecia ksiedza majora marsz marszalka
  mjr plk por porucznika pplk prezydenta prof profesora pulkownika sw swietego swietej
`);

/** The most common first names of street patrons, in the genitive. */
export const FIRST_NAMES = splitList(`
  adama aleksandra andrzeja antoniego artura bartosza boleslawa bronislawa cypriana edwarda elizy
  emilii feliksa franciszka fryderyka gabriela gabrieli gustawa heleny henryka hugo hugona
  ignacego jacka jana janusza jaroslawa jerzego joachima jozefa juliana juliusza kamila karola
  kazimierza konstantego kornela krzysztofa lecha leona leopolda ludwika macieja maksymiliana
  marcina mariana marii michala mieczyslawa mikolaja pawla piotra romana romualda ryszarda
  stanislawa stefana tadeusza tomasza waclawa walerego wincentego witolda wladyslawa wojciecha
  zbigniewa zofii zygmunta
`);

/** Words of a sentence or of a pasted address that a search can do without. */
export const FILLER_WORDS = splitList(`
  na przy we polska poland dolnoslaskie kujawsko lodzkie lubelskie lubuskie malopolskie mazowieckie
  mazurskie opolskie podkarpackie podlaskie pomorskie slaskie swietokrzyskie warminsko wielkopolskie
  zachodniopomorskie
`);

/** Words for a volunteer station, whose indexed name may have only "OSP". */
export const VOLUNTEER_STATION_WORDS = splitList('ochotnicza remiza straznica');

/** Words that sources omit from a street's name. */
export const OPTIONAL_STREET_WORDS = new Set([...STREET_TYPES.keys(), ...TITLES, ...FIRST_NAMES]);
