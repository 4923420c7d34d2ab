// Holidays that keep their date. One that moves, such as Easter, is asked about.
import { dateOn } from '../days.ts';
import { phrase, PLAIN, WEAK } from '../rule.ts';

/** Names that are also used for a season or a theme are weak: "Christmas shopping". */
const HOLIDAYS: [month: number, day: number, names: string, strength: number][] = [
  [1, 1, 'new_year_day|new_years_day', PLAIN],
  [1, 1, 'new_year|new_years', WEAK],
  [1, 26, 'australia_day|republic_day', PLAIN],
  [2, 14, "valentine's_day|valentines_day|valentine_day", PLAIN],
  [2, 14, "valentine's|valentines", WEAK],
  [2, 29, 'leap_day', PLAIN],
  [3, 17, "st_patrick's_day|st_patricks_day|st_._patrick's_day|saint_patrick's_day|paddy's_day", PLAIN],
  [4, 1, "april_fools_day|april_fool's_day|april_fools_'_day|april_fools", PLAIN],
  [4, 25, 'anzac_day', PLAIN],
  [5, 5, 'cinco_de_mayo', WEAK],
  [6, 19, 'juneteenth', WEAK],
  [7, 1, 'canada_day', PLAIN],
  [7, 14, 'bastille_day', PLAIN],
  [10, 2, 'gandhi_jayanti', WEAK],
  [10, 31, "halloween|hallowe'en", WEAK],
  [11, 5, 'bonfire_night|guy_fawkes_night|guy_fawkes', WEAK],
  [11, 11, "remembrance_day|veterans_day|veteran's_day|armistice_day", PLAIN],
  [12, 24, 'christmas_eve', PLAIN],
  [12, 25, 'christmas_day', PLAIN],
  [12, 25, 'christmas', WEAK],
  [12, 26, 'boxing_day', PLAIN],
  [12, 31, 'new_year_eve|new_years_eve', PLAIN],
  [12, 31, 'nye', WEAK],
];

export const HOLIDAY_RULES = HOLIDAYS.map(([month, day, names, strength]) =>
  phrase('date', names, () => dateOn(day, month)).as(strength),
);
