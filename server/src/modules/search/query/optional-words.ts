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
  abp arcybiskupa biskupa bl blogoslawionego bp doktora dr gen generala hetmana im imienia inz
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
