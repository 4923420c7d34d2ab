// Greetings, politeness and hesitation: the words around a request that ask for nothing.
import { I_AM, I_HAVE, I_WANT } from './fragments.ts';
import { phrase, type Words } from './phrase.ts';
import { trimFully } from './words.ts';

export const GREETING = `((hi|hey|heyy|hello|hiya|heya|howdy|yo|hola|greetings) [there|again]
  |good (morning|afternoon|evening|day)|(morning|afternoon|evening) (!|,))`;
export const THANKS = `([many] (thanks|thank you) [a lot|[ever] so much|very much|a million|a bunch|heaps|loads|again
    |in advance|kindly] [indeed]
  |thankyou|tysm|tia|cheers|ta|much appreciated)`;
export const CORRECTION = `(actually|wait|[${I_AM}] [so|very|really|terribly|awfully] sorry [to bother you]|oops|whoops|my (bad|mistake)
  |on second (thought|thoughts)|correction|on reflection|come to think of it|thinking about it
  |[i beg your] pardon [me]|apologies|silly me|typo|mb|jk|just kidding|[i] tell a lie|i lied
  |[that's|it's] [the] wrong [day|time|date|one] (,|!|.|-)|that (clashes|doesn't work|won't work|is wrong)
  |change of (plan|plans)|hang on|hold on|i (meant|mean|said) [to say])`;

/** People call any assistant by the name of the one they are used to. */
const ADDRESSEE = '(brolly|olly|alexa|siri|(okay|hey) google|cortana|pda|assistant|buddy|mate|dude|bro)';

const INTERJECTION = `(okay|oh|ooh|ah|er|eh|hm|hmm|hmmm|so|and|also|then|plus|but|just|btw|by the way
  |[the] thing is|be a (dear|love|pal|star)|so you know|honestly|tbh|fwiw|ngl|unfortunately|sadly|oh man
  |heads up (,|:|!|-)|(cool|great|perfect|awesome|nice|lovely) ${THANKS}|yes|sure|alright|anyway|lol|haha
  |oh (no|shoot|god|gosh|dear)|shoot (,|!)|ack|eek|yikes|gah|oof|darn [it]|shit|bugger
  |omg|ugh|argh|wow|yay|damn|dang|crap|doh|oi|lmao|basically|pray|one more thing
  |(title|what|when|time|date) :|before i forget|quick (one|question)
  |(well|right|great|cool|perfect|nice|awesome|good|fine|now|no|listen|look|first|finally|k) (,|!|.|-)
  |no (wait|sorry|actually|no))`;

export const ASKING = `((can|could|would|will|may|cud) you [be able to|mind]|do you mind
  |(can|could|may|shall) (i|we)|${I_WANT} you to|(is it|would it be) possible [for you] to
  |([do you] (think|reckon)|[is there] any (chance|way)) (you|we|i) (can|could)
  |[i was] (wondering if|thinking|hoping) (you|we|i) (can|could|should)|if you (can|could)|you (can|could|may|should)|any chance of|go ahead and
  |(make|be) sure (to|you)|let's|let us|how about we|why don't (you|we)|do me a (favour|favor) [and]
  |please [to]|kindly)`;

export const NEEDING = `([i|we] [really|also|just|still] (need to|have to|gotta|must)|${I_HAVE} to|i've gotta
  |(${I_AM} (going to|gonna)|i'll|i will) (need|have) to)`;
const WANTING = `(${I_WANT} to|[i|we] wanna|imma|tryna|finna)`;

const OPENING = phrase(
  `${GREETING}|${THANKS}|${CORRECTION}|${ADDRESSEE}|${INTERJECTION}|${ASKING} {maybe|possibly|quickly}
  |${NEEDING}|${WANTING}`,
);
/** After news of a change: "…, please update it". */
export const UPDATING = `(update|amend|adjust|correct)
  [it|that|this|the (time|date|same)|[my|the] (calendar|diary)] [accordingly]`;
const CLOSING =
  phrase(`${THANKS}|please|for (me|us)|x|xx|xxx|too|as well|also|tho|though|then|sorry|okay|lol|haha
  |btw|actually|instead|mate|buddy|
  |if (you (can|could|would|will|please)|possible|you (don't|wouldn't) mind|you'd be so kind
    |(that's|it's|that is|it is) (okay|alright|all right|possible|(no|not (too much|any)) (trouble|bother)))
  |when you (get|have) a (chance|moment|minute|sec|second)
  |, (will|would|can|could) you|, ${ADDRESSEE}|(,|.|!|-|so|please|kindly) [${ASKING}] ${UPDATING}|oh|and|but`);
/** In "say thanks" and "thank you cards" the courtesy is the subject. */
const SPOKEN = phrase(`(say|saying|give|send|tell _) (${THANKS}|sorry)`);
const ABOUT_THANKS = phrase('thank you (card|cards|note|notes|letter|letters|gift|dinner|lunch|drinks)');

/** Before a command, these words are interjections even without a comma. */
const PREFIXED_COMMAND = phrase(
  `(no|better|rather) [just|please] (cancel|delete|remove|scrap|move|change|make|put|skip|do|check|set|send|run)
  (it|that|this|them|the|my|for)`,
);

function dropOpening(words: Words): Words {
  if (PREFIXED_COMMAND.opens(words)) return words.slice(1);
  return ABOUT_THANKS.opens(words) ? words : (OPENING.after(words) ?? words);
}

export const trimOpening = (words: Words): Words => trimFully(words, dropOpening);

export const trimCourtesy = (words: Words): Words =>
  trimFully(trimOpening(words), (rest) => (SPOKEN.closes(rest) ? rest : CLOSING.trimEnd(rest)));
