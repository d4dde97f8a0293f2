// These keep low zooms readable when only a small extract is imported.

type Place = [name: string, lat: number, lng: number];
type City = [...Place, population: number];

const COUNTRIES: Place[] = [
  ['Niemcy', 51.1, 10.4],
  ['Czechy', 49.55, 15.3],
  ['Słowacja', 48.7, 19.5],
  ['Ukraina', 49.2, 28.6],
  ['Białoruś', 53.2, 27.8],
  ['Litwa', 55.45, 23.9],
  ['Łotwa', 56.8, 26],
  ['Rosja', 56.3, 34],
  ['Szwecja', 57.4, 14.6],
  ['Dania', 56.1, 9.2],
  ['Austria', 47.4, 14.5],
  ['Węgry', 46.8, 19.3],
  ['Rumunia', 45.9, 24.9],
];

const CITIES: City[] = [
  ['Warszawa', 52.232, 21.007, 1_860_000],
  ['Kraków', 50.062, 19.937, 800_000],
  ['Wrocław', 51.109, 17.033, 670_000],
  ['Łódź', 51.769, 19.457, 650_000],
  ['Poznań', 52.408, 16.934, 540_000],
  ['Gdańsk', 54.348, 18.654, 490_000],
  ['Szczecin', 53.43, 14.551, 390_000],
  ['Lublin', 51.251, 22.57, 330_000],
  ['Bydgoszcz', 53.122, 18, 330_000],
  ['Białystok', 53.132, 23.159, 290_000],
  ['Katowice', 50.26, 19.022, 280_000],
  ['Częstochowa', 50.812, 19.113, 210_000],
  ['Radom', 51.402, 21.154, 200_000],
  ['Rzeszów', 50.037, 22.005, 200_000],
  ['Toruń', 53.01, 18.605, 190_000],
  ['Kielce', 50.872, 20.631, 180_000],
  ['Olsztyn', 53.777, 20.477, 170_000],
  ['Zielona Góra', 51.938, 15.505, 140_000],
  ['Opole', 50.667, 17.924, 130_000],
  ['Gorzów Wielkopolski', 52.731, 15.24, 120_000],
  ['Koszalin', 54.191, 16.178, 100_000],
  ['Berlin', 52.517, 13.389, 1_000_000],
  ['Praga', 50.087, 14.421, 1_000_000],
  ['Wiedeń', 48.208, 16.373, 1_000_000],
  ['Budapeszt', 47.498, 19.04, 1_000_000],
  ['Mińsk', 53.902, 27.562, 1_000_000],
  ['Lwów', 49.842, 24.032, 710_000],
  ['Wilno', 54.687, 25.283, 600_000],
  ['Drezno', 51.049, 13.738, 560_000],
  ['Królewiec', 54.71, 20.511, 490_000],
  ['Brześć', 52.094, 23.685, 340_000],
  ['Ostrawa', 49.835, 18.282, 280_000],
];

function formatValues(places: (Place | City)[]) {
  const rows = places.map(([name, ...numbers]) => `('${name}', ${numbers.join(', ')})`);
  return `values ${rows.join(', ')}`;
}

export const COUNTRY_QUERY = `
  select name, ST_Transform(ST_Point(lng, lat, 4326), 3857) as geom
  from (${formatValues(COUNTRIES)}) as countries (name, lat, lng)`;

/** The cities that the imported data lacks. */
export const MISSING_CITY_QUERY = `
  select 'city' as kind, name, population, ST_Point(lng, lat, 4326) as location
  from (${formatValues(CITIES)}) as cities (name, lat, lng, population)
  where not exists (
    select from osm_localities
    where kind = 'city' and ST_DWithin(location, ST_Point(cities.lng, cities.lat, 4326), 0.05)
  )`;
