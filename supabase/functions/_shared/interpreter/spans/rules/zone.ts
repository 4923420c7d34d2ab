import { clause, phrase, PLAIN, WEAK, type Rule } from '../rule.ts';
import { after, wordSet, type Site } from '../site.ts';
import type { Said } from '../values.ts';
import { isBetween } from './number.ts';

/** Abbreviations stand for a region's clock all year, as people use them: "9am PST" in July is Pacific time. */
const ZONES: [zones: string, abbreviations: string, weakNames?: string][] = [
  ['America/New_York America/Toronto', 'est|edt', 'et|eastern|east_coast|us_eastern|ny|nyc|dc'],
  ['America/Chicago Asia/Shanghai', 'cst|cdt', 'ct|central|us_central'],
  ['America/Denver America/Phoenix', 'mst|mdt', 'mt|mountain'],
  ['America/Los_Angeles America/Vancouver', 'pst|pdt', 'pt|pacific|west_coast|us_pacific|la|sf'],
  ['America/Anchorage', 'akst|akdt'],
  ['Pacific/Honolulu', 'hst', 'hawaiian'],
  ['America/Halifax', 'ast|adt', 'atlantic'],
  ['America/St_Johns', 'nst|ndt'],
  ['America/Sao_Paulo', 'brt', 'brazil|brazilian'],
  ['UTC', 'utc', 'zulu'],
  ['UTC Europe/London Europe/Dublin', 'gmt', 'greenwich_mean'],
  ['Europe/London', 'bst', 'uk|british|english|england|scottish'],
  ['Europe/Paris', 'cet|cest', 'central_european|french'],
  ['Europe/Athens', 'eet|eest', 'eastern_european'],
  ['Europe/Moscow', 'msk'],
  ['Africa/Johannesburg', 'sast', 'south_african'],
  ['Asia/Dubai', 'gulf_standard', 'gst|gulf|uae'],
  ['Asia/Karachi', 'pkt'],
  ['Asia/Kolkata Europe/Dublin Asia/Jerusalem', 'ist', 'india|indian'],
  ['Asia/Singapore', 'sgt'],
  ['Asia/Hong_Kong', 'hkt', 'hk'],
  ['Asia/Manila', 'pht', 'philippine'],
  ['Asia/Tokyo', 'jst', 'japanese'],
  ['Asia/Seoul', 'kst', 'korean|korea'],
  ['Australia/Perth', 'awst'],
  ['Australia/Adelaide Australia/Darwin', 'acst|acdt'],
  ['Australia/Sydney Australia/Brisbane', 'aest|aedt|aet', 'australian_eastern'],
  ['Pacific/Auckland', 'nzst|nzdt|nzt', 'nz'],
];

const NATIONAL = {
  german: 'Europe/Berlin',
  irish: 'Europe/Dublin',
  italian: 'Europe/Rome',
  spanish: 'Europe/Madrid',
  thai: 'Asia/Bangkok',
};

const SEVERAL_ZONES: [names: string, chips: string[]][] = [
  ['us|usa|america|american', ['Eastern time', 'Central time', 'Mountain time', 'Pacific time']],
  ['canada|canadian', ['Toronto time', 'Winnipeg time', 'Edmonton time', 'Vancouver time']],
  ['australia|australian|aus|aussie', ['Sydney time', 'Brisbane time', 'Adelaide time', 'Perth time']],
];

/** "4pm Berlin" may name a zone or a place. Each entry is "zone" or "zone:city". */
const CITY_ZONES =
  wordSet(`Europe/London Europe/Berlin Europe/Paris Europe/Amsterdam Europe/Madrid Europe/Zurich
  Europe/Stockholm Europe/Dublin Europe/Lisbon Asia/Dubai Asia/Kolkata:Mumbai Asia/Kolkata:Bangalore Asia/Kolkata:Delhi
  Asia/Singapore Asia/Hong_Kong Asia/Tokyo Asia/Seoul Australia/Sydney Australia/Melbourne Pacific/Auckland
  America/New_York America/New_York:Boston America/Toronto America/Chicago America/Denver America/Los_Angeles
  America/Los_Angeles:Seattle America/Los_Angeles:San_Francisco`);
const IN_PERSON =
  wordSet(`flight fly train coach bus ferry drive leave arrive land depart hotel breakfast brunch
  lunch dinner drinks coffee party wedding concert gig viewing`);
function mayNameZone(site: Site): boolean {
  const { tokens, words } = site.sentence;
  const followsClock = tokens[site.from - 1]?.kind === 'digits' || after('am', 'pm', 'noon')(site);
  return followsClock && !words.some((word) => IN_PERSON.has(word));
}

/** The Etc zones count westwards. */
const fixedOffset = (hours: number): string[] | false =>
  isBetween(hours, -12, 14) && [`Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`];

const whichZone = (chips: string[]): Said => ({
  doubt: { slot: 'zone', question: 'Which time zone?', chips },
});

function buildCityZoneRule(entry: string): Rule {
  const [zone = '', city = zone.slice(zone.indexOf('/') + 1)] = entry.split(':');
  const said = { zones: [zone], ...whichZone([`${city.replace('_', ' ')} time`, 'My time']) };
  return clause('zone', city.toLowerCase(), () => said)
    .as(WEAK)
    .where(mayNameZone);
}

export const ZONE_RULES = [
  ...ZONES.flatMap(([zones, abbreviations, weakNames]) => [
    phrase('zone', abbreviations, () => zones.split(' ')).as(PLAIN),
    ...(weakNames ? [phrase('zone', weakNames, () => zones.split(' ')).as(WEAK)] : []),
  ]),
  ...Object.entries(NATIONAL).map(([name, zone]) =>
    clause('zone', `${name} time`, () => ({ zones: [zone] })).as(WEAK),
  ),
  phrase('zone', 'utc|gmt + <number>', fixedOffset).as(PLAIN),
  phrase('zone', 'utc|gmt - <number>', (hours) => fixedOffset(-hours)).as(PLAIN),
  phrase('zone', 'utc|gmt + 5:30|05:30|5.5', () => ['Asia/Kolkata']),
  phrase('zone', 'utc|gmt + <clock>', ({ hour, minute }) => minute === 0 && fixedOffset(hour)).as(PLAIN),
  phrase('zone', 'utc|gmt - <clock>', ({ hour, minute }) => minute === 0 && fixedOffset(-hour)).as(PLAIN),

  clause('zone', 'in? <zone>', (zones) => ({ zones })),
  clause('zone', 'in? <zone> standard|daylight|summer? time|time_zone|timezone', (zones) => ({ zones })),
  clause('zone', 'in? my|our|local|my_local time', () => ({ zones: [] })).as(WEAK),
  ...[...CITY_ZONES].map(buildCityZoneRule),
  ...SEVERAL_ZONES.map(([names, chips]) =>
    clause('zone', `in? ${names} time`, () => whichZone(chips)).as(WEAK),
  ),
];
