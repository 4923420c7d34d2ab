import type { ToolCall } from '../../schemas/tools.ts';
import type { Request } from '../requests.ts';
import type { Ask, Slot } from '../when/index.ts';
import { quoted } from '../words/words.ts';

/** A chip, and the request as it stands once that chip is chosen. Null drops the request. */
export interface Choice {
  label: string;
  request: Request | null;
}

export interface Question {
  text: string;
  /** What a typed answer fills in. */
  awaits:
    'when' | 'days' | 'item' | 'scope' | 'consent' | 'choice' | 'wording' | 'threshold' | 'lead' | 'friends';
  /** For the time grammar's questions, whose chips are read back as text. */
  slot?: Slot;
  chips?: string[];
  choices?: Choice[];
}

/** A request comes to tool calls, to a question, or to a remark on why nothing can be done. */
export interface Outcome {
  calls?: ToolCall[];
  question?: Question;
  remark?: string;
}

export const callsOf = (outcomes: Outcome[]): ToolCall[] => outcomes.flatMap(({ calls = [] }) => calls);

export const askAbout = ({ question, chips, slot }: Ask, awaits: 'when' | 'days' = 'when'): Outcome => ({
  question: { text: question, chips, slot, awaits },
});

export const askForDates = (words: string): Outcome =>
  askAbout({ question: `Which dates do you mean by ${quoted(words)}?`, slot: 'date', chips: [] }, 'days');

export function askConsent(text: string, yes: string, request: Request, no = 'No, thanks'): Outcome {
  const choices = [
    { label: yes, request },
    { label: no, request: null },
  ];
  return { question: { text, awaits: 'consent', choices } };
}
