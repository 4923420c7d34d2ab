import { describe, expect, it } from 'vitest';
import { gistOf, rowsOf } from '../../../../../test/support/gist.ts';

const TABLES = {
  moving: `
call thursday 3pm new york time » thanks » move the call to 9:30am
  Event “Call”: Thu 14 Jan at 3:00 PM New York time. Asks [London time] [New York time]
party dec 5 at 3 » make it go til 5:30
  Event “Party”: Sun 5 Dec at 3:00 PM; 2 hours 30 minutes
push lunch back an hour
  Event “Lunch with Omar”: Fri 15 Jan at 1:30 PM
bring the dentist forward 30 mins
  Event “Dentist”: Thu 14 Jan at 9:00 AM
move the dentist from 9:30 to 11
  Event “Dentist”: Thu 14 Jan at 11:00 AM
move my flight to Lisbon to 4pm
  Event “Flight to Lisbon”: Thu 28 Jan at 4:00 PM
the dentist rang, they've moved me to 11:15
  Event “Dentist”: Thu 14 Jan at 11:15 AM
lunch is at 1 not 12:30
  Event “Lunch with Omar”: Fri 15 Jan at 1:00 PM
Omar asked to push lunch to 1
  Event “Lunch with Omar”: Fri 15 Jan at 1:00 PM
the dentist called, now it's 11:40
  Event “Dentist”: Thu 14 Jan at 11:40 AM
move the dentist to 11 and lunch to 1
  Event “Dentist”: Thu 14 Jan at 11:00 AM. Event “Lunch with Omar”: Fri 15 Jan at 1:00 PM
the dentist is on monday at 3
  Asks [Move it] [Add another]
remind me 30 minutes before the dentist » move the dentist to friday at 11
  Event “Dentist”: Fri 15 Jan at 11:00 AM. Reminder “Dentist in 30 minutes”: Fri 15 Jan at 10:30 AM
`,
  'one occurrence, or all': `
gym is on thursdays as well
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM + Every Thursday at 7:00 AM
starting 8 february, move guitar to mondays
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, until 2 February + Every Monday at 5:00 PM, starting 8 February
Tennis: skip next.
  Event “Tennis”: Every Saturday at 10:00 AM, not Sat 16 Jan
cancel guitar
  Asks [Just this one (Tue 12 Jan)] [From now on] [All of them]
no guitar on the 19th
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, not Tue 19 Jan
move guitar to Mondays from next week
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, until 12 January + Every Monday at 5:00 PM
check the weather 10 min before guitar » invite sam » move guitar to Mondays from next week
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, until 12 January + Every Monday at 5:00 PM; Check for rain 10 minutes before; invites Sam Lee
move gym to 8
  Asks [Just this one (Wed 13 Jan)] [From now on] [All of them]
move gym to 8 on friday
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, Fri 15 Jan moved to Fri 15 Jan at 8:00 AM
guitar's at 6 next week
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, Tue 19 Jan moved to Tue 19 Jan at 6:00 PM
from now on move guitar to 6
  Event “Guitar lesson”: Every Tuesday at 6:00 PM
move guitar to 6 for the next 2 weeks
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, Tue 12 Jan moved to Tue 12 Jan at 6:00 PM, Tue 19 Jan moved to Tue 19 Jan at 6:00 PM
move friday's gym to 6 from now on
  Event “Gym”: Every Friday at 6:00 AM + Every Monday and Wednesday at 7:00 AM
delete guitar on the 26th and all future ones
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, until 19 January
move gym from fridays to saturdays
  Event “Gym”: Every Saturday at 7:00 AM + Every Monday and Wednesday at 7:00 AM
no more gym on fridays
  Event “Gym”: Every Monday and Wednesday at 7:00 AM
add thursdays to gym
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM + Every Thursday at 7:00 AM
skip tennis the next 3 saturdays
  Event “Tennis”: Every Saturday at 10:00 AM, not Sat 16 Jan, not Sat 23 Jan, not Sat 30 Jan
my last guitar lesson is on feb 23
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, until 23 February
stop reminding me to pay rent
  Reminder “Pay rent” is gone
skip guitar on the 19th and 26th » guitar is back on for the 19th
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, not Tue 26 Jan
`,
  'other fields': `
rename flight to Lisbon to Lisbon trip
  Event “Flight to Lisbon” is gone. Event “Lisbon trip”: Thu 28 Jan at 2:10 PM
lunch with Omar is at Wagamama now
  Event “Lunch with Omar”: Fri 15 Jan at 12:30 PM; at Wagamama
make the dentist 45 minutes
  Event “Dentist”: Thu 14 Jan at 9:30 AM; 45 minutes
extend lunch by half an hour
  Event “Lunch with Omar”: Fri 15 Jan at 12:30 PM; 1 hour 30 minutes
snooze the bank reminder 30 min
  Reminder “Call the bank”: Tue 12 Jan at 2:30 PM
`,
  removing: `
lunch got cancelled
  Event “Lunch with Omar” is gone
vet friday 3pm, remind me an hour before » cancel it
  Nothing changes
I can't make tennis this saturday, the courts are closed
  Event “Tennis”: Every Saturday at 10:00 AM, not Sat 16 Jan
delete my 2pm
  Reminder “Call the bank” is gone
already called the bank, you can delete that
  Reminder “Call the bank” is gone
I'm away next week, skip guitar
  Event “Guitar lesson”: Every Tuesday at 5:00 PM, not Tue 19 Jan
clear friday
  Asks [Yes, remove them] [No, keep them]
clear friday » yep
  Event “Lunch with Omar” is gone. Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Fri 15 Jan
cancel gym next week except monday
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Wed 20 Jan, not Fri 22 Jan
cancel everything on friday except lunch
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Fri 15 Jan
`,
  'a doubtful reference removes nothing': `
no gym buddy this week
  Asks [Yes, remove it] [No, keep it]
tennis is off site on saturday
  Asks [Yes, remove it] [No, keep it]
no change to the dentist
  Nothing changes
cancel lunch with Tom
  Asks [Lunch with Omar, Fri 15 Jan at 12:30 PM]
delete the dentist reminder
  Asks [Dentist, Thu 14 Jan at 9:30 AM]
cancel the massage and move it to friday
  Nothing changes
cancel gym those days
  Asks
skip gym during the move
  Asks [Just this one (Wed 13 Jan)] [From now on] [All of them]
cancel lunch and add dinner with Omar on friday
  Asks [6:00 PM] [7:00 PM] [8:00 PM] [9:00 PM]
no plans today
  Nothing changes
remove Sam from game night
  Asks [Game night, Fri 22 Jan at 7:30 PM]
game night might be cancelled
  Nothing changes
I don't want to go to the gym tomorrow
  Nothing changes
cancel all guitar lessons except the 19th
  Asks [Go ahead without that] [Never mind]
check the weather before lunch » actually cancel that
  Nothing changes
`,
  'start dates and shifts': `
work 4 on 4 off from monday 7am to 7pm » actually it starts tuesday
  Event “Work”: Every 8 days at 7:00 AM, starting 19 January + Every 8 days at 7:00 AM, starting 20 January + Every 8 days at 7:00 AM, starting 21 January + Every 8 days at 7:00 AM, starting 22 January; 12 hours
work 4 on 4 off from monday 7am to 7pm » I'm off sick on the 21st » Yes, remove it
  Event “Work”: Every 8 days at 7:00 AM, starting 18 January + Every 8 days at 7:00 AM, starting 19 January + Every 8 days at 7:00 AM, starting 20 January + Every 8 days at 7:00 AM, starting 21 January, not Thu 21 Jan; 12 hours
work 4 on 4 off from monday 7am to 7pm » I'm off sick on the 21st » No, keep it
  Event “Work”: Every 8 days at 7:00 AM, starting 18 January + Every 8 days at 7:00 AM, starting 19 January + Every 8 days at 7:00 AM, starting 20 January + Every 8 days at 7:00 AM, starting 21 January; 12 hours
change gym to tuesdays and thursdays at 7am from tuesday
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, until 18 January + Every Tuesday and Thursday at 7:00 AM, starting 19 January
work 4 on 4 off from monday 7am to 7pm » push all work back a day
  Event “Work”: Every 8 days at 7:00 AM, starting 19 January + Every 8 days at 7:00 AM, starting 20 January + Every 8 days at 7:00 AM, starting 21 January + Every 8 days at 7:00 AM, starting 22 January; 12 hours
`,
  'a reason without punctuation': `
no tennis saturday shes got a fever
  Event “Tennis”: Every Saturday at 10:00 AM, not Sat 16 Jan
`,
  'a reported delay': `
flight is delayed 2 hours
  Event “Flight to Lisbon”: Thu 28 Jan at 4:10 PM
flight's been pushed 30 min
  Event “Flight to Lisbon”: Thu 28 Jan at 2:40 PM
dentist postponed for a week
  Event “Dentist”: Thu 21 Jan at 9:30 AM
dentist is running 20 minutes late
  Event “Dentist”: Thu 14 Jan at 9:50 AM
flight's 2 hours late
  Event “Flight to Lisbon”: Thu 28 Jan at 4:10 PM
`,
  'a reason after a partial title': `
Leo swimming every wednesday 4:15pm » no swimming on the 17th of feb, pool closed
  Event “Leo swimming”: Every Wednesday at 4:15 PM, not Wed 17 Feb
`,
};

describe.each(Object.entries(TABLES))('%s', (_, table) => {
  it.each(rowsOf(table))('%s', async (conversation, gist) => {
    expect(await gistOf(conversation)).toBe(gist);
  });
});
