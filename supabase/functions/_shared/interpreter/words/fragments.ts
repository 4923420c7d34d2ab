// Pieces of template that several readers share.

export const ME = '(me|us)';
export const I_AM = "(i'm|i am|we're|we are)";
export const I_WILL = "(i'll|ill|i will|we'll|we will)";
export const I_HAVE = "((i|we) [also|now|still] (have [got]|got)|(i've|we've) [also|now] [got])";
export const I_WANT =
  "([i|we] [really|also|just] (need|want|(would|should) (like|love))|(i'd|id|we'd) (like|love))";
export const DO_NOT = "(don't|do not)";

export const CALENDAR = '(calendar|calendars|schedule|diary|agenda|planner|itinerary|timetable|cal)';
export const REMINDER = '(reminder|reminders|alert|alerts|notification|notifications|nudge|ping)';
export const ALARM = '(alarm [clock]|alarms|timer|(wake [-] up|wakeup) (call|alarm|alert))';
export const ENTRY = '(event|events|entry|entries|item|items)';
export const WEEKDAY = `(monday|tuesday|wednesday|thursday|friday|saturday|sunday|mon|wed|fri|sat|sun)`;

/** Words that show that a message is about the user's own schedule. */
export const SCHEDULE_NOUN = `(${CALENDAR}|${REMINDER}|${ALARM}|${ENTRY}|plans|appointment|appointments|meeting
  |meetings|lesson|lessons|class|classes|task|tasks|bookings|commitments|engagements|to - do|todo|todos)`;

/** Verbs that ask to be told something at the right moment. */
export const NUDGE = '(remind|reminds|ping|alert|nudge|notify|buzz|poke|prompt|bug|nag|beep|warn)';

export const FROM_NOW_ON = `(from (now|here|this point) (on [out]|onward|onwards)
  |(going|moving) (forward|forwards)|permanently|for good|in [the] future|henceforth)`;
export const JUST_ONCE = `((just|only) [for] (this|the) once|(just|only) [for] this time|this time [only]
  |as a one [-] off)`;
