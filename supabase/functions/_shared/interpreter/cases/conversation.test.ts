import { describe, expect, it } from 'vitest';
import { chatInMemory } from '../../../../../test/support/chat-in-memory.ts';
import { BUSY_WEEK, gistOf, rowsOf } from '../../../../../test/support/gist.ts';

const TABLES = {
  'questions that the reading rules call for': `
swim gala next Saturday 11am
  Asks [Sat 16 Jan] [Sat 23 Jan]
swim gala Saturday 11am
  Event “Swim gala”: Sat 16 Jan at 11:00 AM
physio tomorrow at 3
  Event “Physio”: Wed 13 Jan at 3:00 PM
remind me tomorrow
  Asks [8:00 AM] [9:00 AM] [10:00 AM] [11:00 AM]
`,
  answers: `
brunch sunday » she can only do 11
  Event “Brunch”: Sun 17 Jan at 11:00 AM
concert friday » it says 19:30 on the ticket
  Event “Concert”: Fri 15 Jan at 7:30 PM
physio tomorrow » I think it's at 2pm
  Event “Physio”: Wed 13 Jan at 2:00 PM
physio tomorrow » 2pm for an hour at the eastern clinic
  Event “Physio”: Wed 13 Jan at 2:00 PM; 1 hour; at Eastern clinic
physio tomorrow » dunno » 4ish
  Event “Physio”: Wed 13 Jan at 4:00 PM
physio tomorrow » 2pm with Dr Lee, and remind me an hour before
  Event “Physio with Dr Lee”: Wed 13 Jan at 2:00 PM. Reminder “Physio with Dr Lee in 1 hour”: Wed 13 Jan at 1:00 PM
remind me to call mum » tomorrow » 6 » the evening one
  Reminder “Call mum”: Wed 13 Jan at 6:00 PM
barber next friday 3pm » the later one
  Event “Barber”: Fri 22 Jan at 3:00 PM
ballet every tuesday 4pm except half term » feb 15 to feb 19
  Event “Ballet”: Every Tuesday at 4:00 PM, not Tue 16 Feb
cancel gym » just friday's, I'm away
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Fri 15 Jan
cancel my reminder » rent » all of them
  Reminder “Pay rent” is gone
cancel gym those days » 18 to 20 january
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Mon 18 Jan, not Wed 20 Jan
reschedule lunch » monday at 1
  Event “Lunch with Omar”: Mon 18 Jan at 1:00 PM
find me an hour tomorrow for admin » the first one
  Event “Admin”: Wed 13 Jan at 10:00 AM; 1 hour
`,
  'a new topic or second thoughts drop the question': `
physio tomorrow » squash at 6pm
  Event “Squash”: Tue 12 Jan at 6:00 PM
physio tomorrow » never mind
  Nothing changes
clear friday » no
  Nothing changes
`,
  corrections: `
haircut friday 3pm » they've just texted, it's 3:30
  Event “Haircut”: Fri 15 Jan at 3:30 PM
wake me at 5 on monday » pm, I'm on nights
  Reminder “Alarm”: Mon 18 Jan at 5:00 PM
swim friday 6pm » no, saturday
  Event “Swim”: Sat 16 Jan at 6:00 PM
swim friday 6pm » 7 not 6
  Event “Swim”: Fri 15 Jan at 7:00 PM
swim friday 6pm » scratch that, 7
  Event “Swim”: Fri 15 Jan at 7:00 PM
swim friday 6pm » darn it I meant saturday
  Event “Swim”: Sat 16 Jan at 6:00 PM
swim friday 6pm » sorry, sauna not swim
  Event “Sauna”: Fri 15 Jan at 6:00 PM
swim friday 6pm » I have a date tomorrow at 7pm
  Event “Swim”: Fri 15 Jan at 6:00 PM. Event “Date”: Wed 13 Jan at 7:00 PM
swim friday 6pm » push it a week
  Event “Swim”: Fri 22 Jan at 6:00 PM
swim friday 6pm » wait make it 5 and call it Lanes
  Event “Lanes”: Fri 15 Jan at 5:00 PM
swim friday 6pm » actually never mind
  Nothing changes
swim every friday 6pm » sorry I meant thursday
  Event “Swim”: Every Thursday at 6:00 PM
swim every friday 6pm » also mondays
  Event “Swim”: Every Friday at 6:00 PM + Every Monday at 6:00 PM
when's guitar » skip that one
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, not Tue 12 Jan
what's on friday » cancel the second one
  Event “Lunch with Omar” is gone
what's on friday » cancel all of them » yes
  Event “Lunch with Omar” is gone. Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Fri 15 Jan
am I free sunday at 3 » ok, book a massage then
  Event “Massage”: Sun 17 Jan at 3:00 PM
`,
  'questions about the schedule': `
what's next
  Lists Call the bank (Tue 12 Jan)
when's my next lesson?
  Lists Guitar lesson (Tue 12 Jan)
remind me what time lunch is
  Lists Lunch with Omar (Fri 15 Jan)
what am I up to this weekend
  Lists Tennis (Sat 16 Jan)
am I free friday afternoon
  Lists Lunch with Omar (Fri 15 Jan)
where's my 9:30 appointment
  Lists Dentist (Thu 14 Jan)
what are my next 2 reminders
  Lists Call the bank (Tue 12 Jan), Pay rent (Mon 1 Feb)
run me through thursday
  Lists Dentist (Thu 14 Jan)
do I have gym tomorrow » what about thursday
  Lists nothing
what's next » and after that?
  Lists Guitar lesson (Tue 12 Jan)
when is the optician
  Lists nothing
what's on over half term
  Asks
`,
  invites: `
ask Priya if she wants to come to game night
  Event “Game night”: Fri 22 Jan at 7:30 PM; invites Priya Nair
invite sam to dinner saturday at 7
  Event “Dinner”: Sat 16 Jan at 7:00 PM; invites Sam Lee
drinks with Sam and Priya friday 6pm, invite them
  Event “Drinks with Sam and Priya”: Fri 15 Jan at 6:00 PM; invites Sam Lee; invites Priya Nair
invite alex to tennis » romero
  Event “Tennis”: Every Saturday at 10:00 AM; invites Alex Romero
invite sam to tennis » priya too
  Event “Tennis”: Every Saturday at 10:00 AM; invites Sam Lee; invites Priya Nair
invite Bob to tennis
  Nothing changes
`,
  memory: `
btw I'm allergic to peanuts
  Remembers “I'm allergic to peanuts”
no meetings before 10
  Remembers “No meetings before 10”
remember that Sam is vegan and hates mushrooms
  Remembers “Sam is vegan and hates mushrooms”
actually my dog's name is Biscuit
  Forgets “My dog's name is Pickle”. Remembers “My dog's name is Biscuit”
forget that I prefer mornings
  Forgets “I prefer mornings”
remember I'm vegan » actually forget that
  Nothing changes
remember to water the ferns at 5pm
  Reminder “Water the ferns”: Tue 12 Jan at 5:00 PM
my pin is 4821
  Nothing changes
`,
  'talk changes nothing': `
I had the dentist yesterday at 3, it was awful
  Nothing changes
don't cancel tennis on saturday
  Nothing changes
I almost cancelled gym today
  Nothing changes
traffic at 5pm is a nightmare
  Nothing changes
it's 3am and I can't sleep
  Nothing changes
what if I ran every morning at 6
  Nothing changes
I hate mondays
  Nothing changes
thanks, see you at 5
  Nothing changes
are there any rooms available from 1 to 3
  Lists nothing
`,
  'questions with implied filters': `
work weekdays 8am to 4pm » when's my next shift
  Event “Work”: Every weekday at 8:00 AM; 8 hours. Lists Work (Wed 13 Jan)
work weekdays 8am to 4pm » am I working on friday?
  Event “Work”: Every weekday at 8:00 AM; 8 hours. Lists Work (Fri 15 Jan)
am I swimming friday
  Lists nothing
What's on friday? Anything in the morning?
  Lists Gym (Fri 15 Jan)
`,
  'an invite to an unsaved event': `
invite Priya for coffee on friday » 11
  Event “Coffee”: Fri 15 Jan at 11:00 AM; invites Priya Nair
`,
  'a finished activity': `
just got off a 12 hour shift im dead
  Nothing changes
`,
  'an adjacent period': `
whats on wed » what about the day after
  Lists Dentist (Thu 14 Jan)
whats on fri » and the day before?
  Lists Dentist (Thu 14 Jan)
whats on wed » and the next day » and the day after that
  Lists Gym (Fri 15 Jan), Lunch with Omar (Fri 15 Jan)
whats on next week » and the week after
  Lists Gym (Mon 25 Jan), Guitar lesson (Tue 26 Jan), Gym (Wed 27 Jan), Flight to Lisbon (Thu 28 Jan), Gym (Fri 29 Jan), Tennis (Sat 30 Jan)
`,
  'a provider fact': `
remember my gym is Forge » remember my gym is Pulse now
  Remembers “My gym is Pulse now”
remember my dentist is Dr Shah » remember my dentist is closed on Fridays
  Remembers “My dentist is closed on Fridays”. Remembers “My dentist is Dr Shah”
`,
  'indirect wording': `
invite Priya on my game night
  Event “Game night”: Fri 22 Jan at 7:30 PM; invites Priya Nair
The dentist has changed my appointment to Friday at 3.20
  Event “Dentist”: Fri 15 Jan at 3:20 PM
longest week ever. so happy its friday
  Nothing changes
`,
  'a title that is a time word': `
nights every monday at 10pm » swap my nights on the 18th to the 20th
  Event “Nights”: Every Monday at 10:00 PM, Mon 18 Jan moved to Wed 20 Jan at 10:00 PM
nights every monday at 10pm » am I working on the 18th?
  Event “Nights”: Every Monday at 10:00 PM. Lists Nights (Mon 18 Jan)
`,
  'a description of a provider keeps its name': `
remember my gym is Forge » remember my gym is expensive
  Remembers “My gym is expensive”. Remembers “My gym is Forge”
`,
};

describe.each(Object.entries(TABLES))('%s', (_, table) => {
  it.each(rowsOf(table))('%s', async (conversation, gist) => {
    expect(await gistOf(conversation)).toBe(gist);
  });
});

it('asks which day "tomorrow" is just after midnight', async () => {
  const gist = await gistOf('remind me tomorrow 2pm to ring payroll', { now: '2027-01-13T00:30' });
  expect(gist).toBe('Asks [Wed 13 Jan] [Thu 14 Jan]');
});

it.each([
  ["what's my dog called?", 'Pickle'],
  ['what do you know about me', 'I prefer mornings'],
  ['cancel the massage', "can't find “massage”"],
  ['ballet mondays 4pm unless it is a school holiday', 'unless it is a school holiday'],
  ['vet tomorrow at 3. Could you order some flea drops', "didn't understand “order some flea drops”"],
  ['undo that and add lunch at 1', 'on its own'],
])('replies to “%s” with “%s”', async (text, words) => {
  expect((await chatInMemory({ given: BUSY_WEEK }).say(text)).reply).toContain(words);
});
