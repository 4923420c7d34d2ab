// The names of regions and countries, which the city list holds as codes.

/** By country and GeoNames region code: the region's name, then its abbreviations. */
// prettier-ignore
export const REGIONS: Record<string, Record<string, string>> = {
  AU: {
    '01': 'Australian Capital Territory|ACT', '02': 'New South Wales|NSW', '03': 'Northern Territory|NT',
    '04': 'Queensland|QLD', '05': 'South Australia|SA', '06': 'Tasmania|TAS', '07': 'Victoria|VIC',
    '08': 'Western Australia|WA',
  },
  CA: {
    '01': 'Alberta|AB', '02': 'British Columbia|BC', '03': 'Manitoba|MB', '04': 'New Brunswick|NB',
    '05': 'Newfoundland|NL', '07': 'Nova Scotia|NS', '08': 'Ontario|ON', '09': 'Prince Edward Island|PE|PEI',
    '10': 'Quebec|QC', '11': 'Saskatchewan|SK', '12': 'Yukon|YT',
  },
  GB: { ENG: 'England', NIR: 'Northern Ireland|NI', SCT: 'Scotland', WLS: 'Wales' },
  US: {
    AK: 'Alaska', AL: 'Alabama', AR: 'Arkansas', AZ: 'Arizona', CA: 'California', CO: 'Colorado',
    CT: 'Connecticut', DC: 'District of Columbia', DE: 'Delaware', FL: 'Florida', GA: 'Georgia', HI: 'Hawaii',
    IA: 'Iowa', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana',
    MA: 'Massachusetts|Mass', MD: 'Maryland', ME: 'Maine', MI: 'Michigan', MN: 'Minnesota', MO: 'Missouri',
    MS: 'Mississippi', MT: 'Montana', NC: 'North Carolina', ND: 'North Dakota', NE: 'Nebraska',
    NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico', NV: 'Nevada', NY: 'New York', OH: 'Ohio',
    OK: 'Oklahoma', OR: 'Oregon', PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina',
    SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VA: 'Virginia', VT: 'Vermont',
    WA: 'Washington', WI: 'Wisconsin', WV: 'West Virginia', WY: 'Wyoming',
  },
};

export const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain'],
  HK: ['Hong Kong'],
  KR: ['Korea'],
  MM: ['Myanmar', 'Burma'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'America', 'United States of America'],
};
