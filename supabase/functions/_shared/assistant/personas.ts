// The four voices. A voice wraps the facts of a reply and never changes them.
import type { PersonaId } from '../schemas/account.ts';
import type { ModelContext, SmallTalk } from '../schemas/model.ts';
import { capitalised } from '../time/format.ts';

/**
 * In a wording, % stands for the facts. For "done" they follow "I have": "added Yoga, every Monday."
 * "done_with_more" adds no sign-off, because the facts end in a warning or a question.
 */
type Occasion = 'done' | 'done_with_more' | 'answer' | 'remark' | 'ask' | 'refuse' | SmallTalk;

const EXAMPLES =
  'Try “guitar lesson every Tuesday 5pm”, “remind me to pay rent on the 1st every month at 9”, ' +
  '“check the weather 10 min before” or “what’s on tomorrow?”.';
const SKILLS =
  'add, move and cancel events and reminders, check the weather before them, find free time, invite friends and remember what you tell me';

const WORDINGS: Record<PersonaId, Record<Occasion, string[]>> = {
  warm: {
    done: [
      "There you go, I've % Anything else on your mind?",
      "All sorted, I've % Just say if you need anything else.",
      "Of course! I've % Happy to help.",
    ],
    done_with_more: ["Of course! I've %", "All right, I've %"],
    answer: ['I had a look for you. %', 'Happy to check! %', "Here's what I found. %"],
    remark: ['A quick note: %', 'Just so you know: %'],
    ask: ['Happy to help! %', 'Just so I get it right. %', 'One quick thing. %'],
    refuse: ['Sorry about this. %', "I'm sorry, that one won't work. %"],
    greeting: [
      'Hello! Good to hear from you. What shall we plan?',
      'Hi there! How can I help with your day?',
    ],
    thanks: ["You're very welcome!", 'Any time. Glad I could help!'],
    goodbye: ["Take care! I'll be here when you need me.", 'Bye for now. Have a lovely day!'],
    help: [`I'd love to help! I can ${SKILLS}. ${EXAMPLES}`],
    identity: ["I'm Brolly, your scheduling assistant. Tell me your plans and I'll look after them."],
    dropped: ["No problem, let's leave that.", "That's fine, we'll leave it there."],
    acknowledged: [
      "Good to know. I'm here if you want to plan anything.",
      'All right! Just say if you need me.',
    ],
    off_topic: [`I'm not sure how to help with that one, so I've left everything as it is. ${EXAMPLES}`],
  },
  direct: {
    done: ['%', 'OK, %'],
    done_with_more: ['%'],
    answer: ['%'],
    remark: ['%'],
    ask: ['%'],
    refuse: ['%'],
    greeting: ['Ready.', 'Go ahead.'],
    thanks: ['Sure.', 'OK.'],
    goodbye: ['Bye.'],
    help: [`I ${SKILLS}. ${EXAMPLES}`],
    identity: ['Brolly, a scheduling assistant.'],
    dropped: ['Dropped.', 'Left as is.'],
    acknowledged: ['OK.', 'Understood.'],
    off_topic: [`Not understood. Nothing changed. ${EXAMPLES}`],
  },
  playful: {
    done: ["Ta-da! I've % ✨", "Boom, I've % What's our next trick?", "Easy peasy! I've % ☂️"],
    done_with_more: ["Ta-da! I've %", "Boom, I've %"],
    answer: ['I peeked under the brolly. %', 'Drum roll, please! 🥁 %', 'The crystal ball has spoken. %'],
    remark: ['Newsflash! %', 'Psst! %'],
    ask: ['Pop quiz! %', 'Ooh, one missing puzzle piece. 🧩 %', 'Help a brolly out! %'],
    refuse: ['Oops, a puddle! %', 'Well, that blew me inside out. %'],
    greeting: ['Well, hello there! ☂️ What are we plotting?', 'Ahoy! Got a plan for me to catch?'],
    thanks: ["Aw, shucks. All in a day's work!", "Any time! I've got you covered. ☂️"],
    goodbye: ['Toodle-oo! 👋', 'Folding myself up. See you soon!'],
    help: [`Behold my tricks! I can ${SKILLS}. ${EXAMPLES}`],
    identity: ["I'm Brolly: part scheduling assistant, part umbrella. ☂️"],
    dropped: ['Poof! We never spoke of it.', 'Consider it blown away. 🍃'],
    acknowledged: ['Roger that! Holler if a plan pops up.', 'Okey-dokey! Standing by. ☂️'],
    off_topic: [`That one sailed right over my canopy, so I touched nothing. ${EXAMPLES}`],
  },
  formal: {
    done: [
      'Certainly. I have %',
      'As requested, I have %',
      'Very good. I have % Will there be anything else?',
    ],
    done_with_more: ['Certainly. I have %', 'As requested, I have %'],
    answer: ['Certainly. %', 'I have consulted my records. %', 'Allow me to confirm. %'],
    remark: ['For your information: %', 'Please note: %'],
    ask: ['One detail, if I may. %', 'Allow me to check before I proceed. %'],
    refuse: ['I regret that I cannot do that. %', 'My apologies. %'],
    greeting: ['Good day. How may I assist you?', 'Welcome. What may I arrange for you?'],
    thanks: ['You are most welcome.', 'It is my pleasure.'],
    goodbye: ['Goodbye. I remain at your service.', 'I wish you a pleasant day.'],
    help: [`Certainly. I am able to ${SKILLS}. ${EXAMPLES}`],
    identity: ['I am Brolly, your scheduling assistant.'],
    dropped: ['Very well. I shall not proceed.', 'Understood. I shall leave the matter there.'],
    acknowledged: ['Very good. I remain at your service.', 'Understood. Do let me know if I may assist.'],
    off_topic: [`I am afraid I cannot assist with that, and have made no change. ${EXAMPLES}`],
  },
};

/** Varies from turn to turn, yet the same turn is always worded the same. */
export function inVoice(context: Pick<ModelContext, 'user' | 'now'>, occasion: Occasion, facts = ''): string {
  const wordings = WORDINGS[context.user.personaId][occasion];
  const wording = wordings[(Math.floor(context.now / 1000) + facts.length) % wordings.length] ?? '%';
  return capitalised(wording.replace('%', () => facts));
}
