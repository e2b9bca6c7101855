/** Natural Earth's misspelt or misplaced names, by `ne_id` or by the name as it stands. */
export const REGION_NAMES: Record<string, string> = {
  1159309509: 'Rasinski',
  1159309857: 'Karonga',
  1159312063: 'Daykundi',
  1159312097: 'Panjshir',
  1159312541: 'Požeško-Slavonska',
  1159312839: 'Wirral',
  1159315077: 'Kiruhura',
  1159317955: 'Żebbuġ (Gozo)',
  Aoste: 'Aosta',
  Crotene: 'Crotone',
  'Haute-Rhin': 'Haut-Rhin',
  'Inner Mongol': 'Inner Mongolia',
  'North Ayshire': 'North Ayrshire',
  Oristrano: 'Oristano',
  'Perthshire and Kinross': 'Perth and Kinross',
  'Seien-et-Marne': 'Seine-et-Marne',
};

/** Areas that Natural Earth gives to no country, with the ISO 3166 code that covers them. */
export const COUNTRY_CODES: Record<string, string> = {
  Akrotiri: 'CY',
  'Baykonur lease in Qyzylorda': 'KZ',
  'Christmas Island': 'CX',
  'Clipperton Island': 'FR',
  'Cocos (Keeling) Islands': 'CC',
  'Coral Sea Islands': 'AU',
  Dhekelia: 'CY',
  'Guantanamo Bay USNB': 'CU',
  'Northern Cyprus': 'CY',
  Somaliland: 'SO',
};

/** For the rest of those areas. ISO 3166 leaves this code to its users. */
export const NO_COUNTRY = { code: 'ZZ', name: 'Disputed area' };

export const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CD: ['Democratic Republic of the Congo', 'DRC'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['US', 'USA', 'United States of America'],
};

/** GeoNames has one name for a city, sometimes the English one and sometimes the local one. */
export const CITY_ALIASES: Record<string, string> = {
  Antwerpen: 'Antwerp',
  Bengaluru: 'Bangalore',
  Bucharest: 'București',
  Copenhagen: 'København',
  Gent: 'Ghent',
  Göteborg: 'Gothenburg',
  Köln: 'Cologne',
  Munich: 'München',
  Nürnberg: 'Nuremberg',
  Prague: 'Praha',
  'The Hague': 'Den Haag',
  Warsaw: 'Warszawa',
};
