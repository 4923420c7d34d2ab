import { wordsOf } from '../../memory/keywords.ts';
import type { Category, ItemKind } from '../../schemas/item.ts';
import { wordSet } from '../spans/site.ts';

const LESSON = wordSet(`lesson lessons class classes lecture lectures tutoring tutor tutorial tuition course
  seminar masterclass`);

const APPOINTMENT = wordSet(`appointment appointments appt appts doctor doctors dr gp dentist dentists dental
  orthodontist hygienist optician opticians optometrist physio physiotherapy physiotherapist therapy therapist
  counselling counseling psychologist psychiatrist chiropractor chiro osteopath acupuncture dermatologist
  cardiologist pediatrician paediatrician gynecologist gynaecologist podiatrist midwife vet vets checkup physical
  consultation vaccination vaccine jab mri ultrasound mammogram surgery hospital clinic haircut hairdresser
  hairdressers barber barbers salon manicure pedicure nails massage facial`);
const APPOINTMENT_PAIRS = /\b(?:hair cut|check up|(?:blood|eye|hearing) (?:test|exam|work)|flu shot|x ray)\b/;

/** A reminder to "call the dentist" is no appointment, so only events are sorted by their words. */
export function categoryOf(title: string, kind: ItemKind): Category {
  if (kind === 'reminder') return 'other';
  const words = wordsOf(title);
  if (words.some((word) => LESSON.has(word))) return 'lesson';
  const booked = words.some((word) => APPOINTMENT.has(word)) || APPOINTMENT_PAIRS.test(words.join(' '));
  return booked ? 'appointment' : 'event';
}
