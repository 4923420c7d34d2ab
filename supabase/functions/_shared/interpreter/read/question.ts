// Reads a question about the schedule.
import { namesItem, withinTitle } from '../find/names.ts';
import type { QuestionRequest, Reference } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { isContentWord } from '../spans/site.ts';
import { textOf } from '../text/tokenise.ts';
import { phrase, without, type Words } from '../words/phrase.ts';
import { toWords, withoutMarks } from '../words/words.ts';
import { wordsBesides, type Clause } from './clause.ts';
import { readFreeTime } from './free-time.ts';
import * as forms from './question-forms.ts';
import { readReference } from './reference.ts';

/** How a clause asks: outright, by "show me…", as a heading such as "today's plans", or only by its "?". */
type Manner = 'outright' | 'show' | 'heading' | 'mark';

const NARROWING = phrase('with|about|regarding|called|named');
const WHAT_OF_DAY = phrase("(what|how) (does|is|has|will)|what's|how's");
const OWN_PERIOD = phrase('(my|the) (day|week|weekend|month)');

function mannerOf({ words, plain, timing, questionMark, polite }: Clause): Manner | null {
  if (forms.isQuestion({ words, plain })) return 'outright';
  if (forms.SHOWING.opens(plain) || forms.SHOWING.opens(words))
    return forms.HEADING.opens(plain) ? 'heading' : 'show';
  if (questionMark && forms.AM_I_FREE.covers(plain)) return 'outright';
  const isCommand = plain[0]?.normal === 'schedule' && (plain.length > 1 || timing.says.time);
  if (forms.MY_WEEK.covers(words) || (forms.HEADING.opens(plain) && !timing.says.repeat)) {
    return isCommand ? null : 'heading';
  }
  if (forms.holdsQuestion(plain)) return 'outright';
  return questionMark && !polite ? 'mark' : null;
}

/** A title may be made of the words of a question: "Long day", "Date night". */
function findTitlePairs(words: Words, { items }: Scene): Words {
  const pairs = words.slice(1).map((_, index) => words.slice(index, index + 2));
  return pairs.filter((pair) => isContentWord(pair[0]) && withinTitle(textOf(pair), items)).flat();
}

function referenceIn(clause: Clause, scene: Scene): Reference {
  const { words, plain, timing } = clause;
  const from = forms.OPEN_ENDED.occursIn(words) ? [] : forms.FROM.wordsIn(words);
  const asking = [
    ...without(forms.QUESTION_WORDS.wordsIn(plain), findTitlePairs(plain, scene)),
    ...words.slice(0, forms.SHOWING.lengthAt(words, 0)),
    ...forms.NO_BOUND.wordsIn(timing.wordsOf('bound')),
    ...from,
  ];
  const naming = wordsBesides(clause, [...asking, ...forms.NO_BOUND.wordsIn(plain)]);
  // "How's my week looking?" is about this one.
  const period = timing.says.anything ? [] : OWN_PERIOD.wordsIn(plain).slice(1, 2);
  const current = period.flatMap(({ normal }) => toWords(normal === 'day' ? 'today' : `this ${normal}`));
  return readReference([...without(naming, period), ...current], scene).ref;
}

/** "What does tomorrow hold?" asks for the day, whatever its other words are. */
const asksAboutDay = ({ when, name }: Reference, plain: Words): boolean =>
  when !== undefined && WHAT_OF_DAY.opens(plain) && toWords(name).length <= 2;

function isAboutSchedule(
  manner: Manner,
  { ref, focus }: QuestionRequest,
  clause: Clause,
  scene: Scene,
): boolean {
  const { words, plain, timing } = clause;
  const inner = plain.slice(Math.max(forms.EMBEDDED.lengthAt(plain, 0) - 1, 0));
  if (forms.ABOUT_THE_WORLD.occursIn(inner) && !forms.HOW_IT_LOOKS.occursIn(plain)) return false;

  const onSchedule = forms.ABOUT_SCHEDULE.occursIn(plain);
  const pointed = ref.name
    ? namesItem(ref.name, scene.items)
    : Boolean(ref.when ?? ref.next ?? focus ?? ref.points);
  if (manner === 'outright') {
    const whether = ref.when !== undefined && forms.WHETHER_ON_DAY.opens(plain);
    return (
      onSchedule ||
      pointed ||
      whether ||
      asksAboutDay(ref, plain) ||
      forms.ABOUT_EVERYTHING.occursIn(words) ||
      forms.ABOUT_ONE.occursIn(words)
    );
  }
  if (forms.SURELY_SHOWING.opens(plain) && ref.when) return true;
  // With a time of day, "see Kim at 3" and "lunch tomorrow at 1?" are plans.
  if (timing.says.time) return !ref.name && (manner === 'heading' || (manner === 'show' && onSchedule));
  return pointed || manner === 'heading' || (manner === 'show' && onSchedule);
}

function wantsOf({ name, many, when, unknownDays }: Reference, plain: Words): QuestionRequest['wants'] {
  if (forms.LATEST.occursIn(plain) && !when) return 'latest';
  const single = !many && !when && !unknownDays && (name !== '' || forms.ONE_OCCURRENCE.occursIn(plain));
  return single || forms.FIRST.occursIn(plain) ? 'first' : undefined;
}

export function readQuestion(clause: Clause, scene: Scene): QuestionRequest | null {
  const { typed, words, plain } = clause;
  if (forms.AFTER_THAT.covers(withoutMarks(words))) {
    return { type: 'question', ref: { name: '' }, wants: 'following' };
  }
  if (forms.RIGHT_NOW.covers(withoutMarks(words))) {
    return { type: 'question', ref: { name: '' }, focus: 'availability', general: true };
  }
  const manner = mannerOf(clause);
  const freeTime = manner === 'heading' || (!manner && clause.timing.says.time) ? null : readFreeTime(words);
  if (freeTime || !manner) return freeTime;

  const ref = referenceIn(clause, scene);

  const question: QuestionRequest = {
    type: 'question',
    // "My next events" asks for more than one.
    ref:
      ref.next === 1 && ref.many && !forms.ABOUT_EVERYTHING.occursIn(words)
        ? { ...ref, next: undefined }
        : ref,
    focus: forms.FOCUSES.find(([, wording]) => wording.occursIn(typed))?.[0],
    wants: wantsOf(ref, plain),
    general:
      (forms.ABOUT_EVERYTHING.occursIn(words) || asksAboutDay(ref, plain)) &&
      !NARROWING.occursIn(plain.slice(2)),
  };
  return isAboutSchedule(manner, question, clause, scene) ? question : null;
}
