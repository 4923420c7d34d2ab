import { describe, expect, it } from 'vitest';
import { chatInMemory } from '../../../../../test/support/chat-in-memory.ts';
import { gistOf, rowsOf } from '../../../../../test/support/gist.ts';

const TABLES = {
  'titles, kinds and places': `
pop a pottery class in for wednesday at 7pm at the old mill
  Event “Pottery class”: Wed 13 Jan at 7:00 PM; at Old mill
I've got a viewing tomorrow at 11 in Bristol
  Event “Viewing”: Wed 13 Jan at 11:00 AM; at Bristol
friday is team drinks at 5:30pm
  Event “Team drinks”: Fri 15 Jan at 5:30 PM
book club thursday 7pm
  Event “Book club”: Thu 14 Jan at 7:00 PM
review with Ana tomorrow at 2 on Zoom
  Event “Review with Ana”: Wed 13 Jan at 2:00 PM; at Zoom
put "Friday Night Lights" on for monday at 9pm
  Event “Friday Night Lights”: Mon 18 Jan at 9:00 PM
create an event called Stocktake on saturday from 2 to 4
  Event “Stocktake”: Sat 16 Jan at 2:00 PM; 2 hours
don't let me forget the parcel tomorrow at 9
  Reminder “Parcel”: Wed 13 Jan at 9:00 AM
can I get a nudge every weekday at 3pm to stand up
  Reminder “Stand up”: Every weekday at 3:00 PM
remind me to meditate for 10 minutes at 4pm
  Reminder “Meditate for 10 minutes”: Tue 12 Jan at 4:00 PM
remind me to look at the boiler at 5pm
  Reminder “Look at the boiler”: Tue 12 Jan at 5:00 PM
remind me to schedule a service tomorrow at 9
  Reminder “Schedule a service”: Wed 13 Jan at 9:00 AM
wake me up at 6:30
  Reminder “Alarm”: Wed 13 Jan at 6:30 AM
set a timer for 10 minutes
  Reminder “Alarm”: Tue 12 Jan at 10:10 AM
`,
  'verbs that begin a title, and no command': `
change the oil sunday at 10
  Event “Change the oil”: Sun 17 Jan at 10:00 AM
drop off the keys tomorrow 8:15am
  Event “Drop off the keys”: Wed 13 Jan at 8:15 AM
check the oven in 10 minutes
  Event “Check the oven”: Tue 12 Jan at 10:10 AM
shift monday 9 to 5
  Event “Shift”: Mon 18 Jan at 9:00 AM; 8 hours
the tennis tournament starts saturday at 3pm
  Event “Tennis tournament”: Sat 16 Jan at 3:00 PM
from now on remind me to pack for the gym every sunday at 8pm
  Reminder “Pack for the gym”: Every Sunday at 8:00 PM
remind me to cancel the gym tomorrow at 9
  Reminder “Cancel the gym”: Wed 13 Jan at 9:00 AM
`,
  'reasons and asides stay out of the title': `
remind me at 9pm to pack because I fly tomorrow
  Reminder “Pack”: Tue 12 Jan at 9:00 PM
I started a new job, standup is every weekday at 9:15
  Event “Standup”: Every weekday at 9:15 AM
remind me to renew my passport monday 10am, been putting it off for ages
  Reminder “Renew my passport”: Mon 18 Jan at 10:00 AM
Would you be so kind as to remind me to wind the clock on Sunday at 9 a.m.?
  Reminder “Wind the clock”: Sun 17 Jan at 9:00 AM
um so remind me to call mum at five she's been asking
  Reminder “Call mum”: Tue 12 Jan at 5:00 PM
sorry to bother you but could you add coffee with Kim friday at 3
  Event “Coffee with Kim”: Fri 15 Jan at 3:00 PM
`,
  'one request over several clauses': `
stretch every day at 9am, I don't work Sundays
  Event “Stretch”: Every Monday, Tuesday, Wednesday, Thursday, Friday and Saturday at 9:00 AM
rowing saturdays 8am, the season runs 6 feb to 27 march
  Event “Rowing”: Every Saturday at 8:00 AM, starting 6 February, until 27 March
recycling is every other monday, remind me at 7am to put it out starting 25 jan
  Reminder “Put it out (Recycling)”: Every other Monday at 7:00 AM, starting 25 January
I've joined a band, we rehearse on Thursdays at 8pm
  Event “Band”: Every Thursday at 8:00 PM
walk 5 days a week at 1pm, weekends off
  Event “Walk”: Every weekday at 1:00 PM
Rocky 2 may 3 at 8pm
  Event “Rocky 2”: Mon 3 May at 8:00 PM
I have to return the drill by 4pm tomorrow; can you remind me?
  Reminder “Return the drill”: Wed 13 Jan at 4:00 PM
Add a quiz on sunday at 7pm. It will be at The Crown and last 2 hours.
  Event “Quiz”: Sun 17 Jan at 7:00 PM; 2 hours; at The Crown
vet tomorrow at 3, no wait 4
  Event “Vet”: Wed 13 Jan at 4:00 PM
bin day is thursday so remind me every wednesday at 8pm to put them out
  Reminder “Put them out (Bin day)”: Every Wednesday at 8:00 PM
dad's birthday is march 3, remind me every year at 9am to call him
  Reminder “Call him (Dad's birthday)”: Every year on the 3rd of March at 9:00 AM
`,
  'several requests in one message': `
vet tomorrow at 10 and dinner with Sam and Jo friday at 7
  Event “Vet”: Wed 13 Jan at 10:00 AM. Event “Dinner with Sam and Jo”: Fri 15 Jan at 7:00 PM
tomorrow: standup 9:30, client call 11, yoga 6pm
  Event “Standup”: Wed 13 Jan at 9:30 AM. Event “Client call”: Wed 13 Jan at 11:00 AM. Event “Yoga”: Wed 13 Jan at 6:00 PM
remind me at 6pm to start dinner, then at 7pm to call gran
  Reminder “Start dinner”: Tue 12 Jan at 6:00 PM. Reminder “Call gran”: Tue 12 Jan at 7:00 PM
swimming wednesdays at 5pm for Emma and thursdays at 6pm for Jack
  Event “Swimming for Emma”: Every Wednesday at 5:00 PM. Event “Swimming for Jack”: Every Thursday at 6:00 PM
remind me at 5 to call Jo, and again at 6
  Reminder “Call Jo”: Tue 12 Jan at 5:00 PM + Tue 12 Jan at 6:00 PM
squash on monday at 6pm. Also wednesday
  Event “Squash”: Mon 18 Jan at 6:00 PM + Wed 13 Jan at 6:00 PM
remind me at 3 to ring the shop and cancel my order
  Reminder “Ring the shop and cancel my order”: Tue 12 Jan at 3:00 PM
physio friday 3pm, remind me 30 min before and check the weather
  Event “Physio”: Fri 15 Jan at 3:00 PM; Check for rain 1 hour before. Reminder “Physio in 30 minutes”: Fri 15 Jan at 2:30 PM
optician tomorrow, and remind me at 5pm to call mum
  Reminder “Call mum”: Tue 12 Jan at 5:00 PM. Asks [8:00 AM] [9:00 AM] [10:00 AM] [11:00 AM]
`,
  'reminders before something': `
flight 20 jan 3pm » remind me to check in 24 hours before
  Event “Flight”: Wed 20 Jan at 3:00 PM. Reminder “Check in”: Tue 19 Jan at 3:00 PM
remind me 30 minutes before the dentist
  Reminder “Dentist in 30 minutes”: Thu 14 Jan at 9:00 AM
physio friday at 3 with a reminder the day before and an hour before
  Event “Physio”: Fri 15 Jan at 3:00 PM. Reminder “Physio in 1 day”: Thu 14 Jan at 3:00 PM. Reminder “Physio in 1 hour”: Fri 15 Jan at 2:00 PM
physio friday at 3, remind me in the morning
  Event “Physio”: Fri 15 Jan at 3:00 PM. Asks [8:00 AM] [9:00 AM] [10:00 AM] [11:00 AM]
remind me before the dentist » an hour
  Reminder “Dentist in 1 hour”: Thu 14 Jan at 8:30 AM
ping me an hour before every guitar lesson to tune up
  Reminder “Tune up”: Every Tuesday at 4:00 PM
remind me 3 hours before my flight to Lisbon to book a taxi
  Reminder “Book a taxi”: Thu 28 Jan at 11:10 AM
remind me to pack the day before my flight at 6pm
  Reminder “Pack”: Wed 27 Jan at 6:00 PM
remind me the night before my flight to pack » 8
  Reminder “Pack”: Wed 27 Jan at 8:00 PM
`,
  'words that are not understood block the write': `
lab R 2-5pm until May 6
  Asks [Go ahead without that] [It's part of the title] [Never mind]
call 4pm Berlin
  Asks [Berlin time] [My time]
netball mondays 7pm, term 3 only
  Asks [Go ahead without that] [It's part of the title] [Never mind]
from now on remind me at 9pm to lock up
  Asks [Every day] [Every weekday] [Every week] [Every month]
sailing saturday 9am, warn me if it's choppy
  Asks [Go ahead without that] [Never mind]
ballet every monday 4pm except school holidays
  Asks [Go ahead without that] [It's part of the title] [Never mind]
ballet every monday 4pm. Not during the holidays though.
  Asks [Go ahead without that] [Never mind]
standup tomorrow 9:30 and client call 11
  Asks [Go ahead without that] [It's part of the title] [Never mind]
`,
  'a start on the current weekday': `
run every 3 days from tuesday at 7am
  Event “Run”: Every 3 days at 7:00 AM, starting 19 January
run every 3 days from tuesday at 6pm
  Event “Run”: Every 3 days at 6:00 PM, starting 12 January
run every 3 days from today at 7am
  Event “Run”: Every 3 days at 7:00 AM, starting 15 January
choir every thursday at 7am starting tuesday
  Event “Choir”: Every Thursday at 7:00 AM
work 4 on 4 off from tuesday 7am to 7pm
  Event “Work”: Every 8 days at 7:00 AM, starting 19 January + Every 8 days at 7:00 AM, starting 20 January + Every 8 days at 7:00 AM, starting 21 January + Every 8 days at 7:00 AM, starting 22 January; 12 hours
`,
  'ambiguous schedule tokens': `
market every third Saturday at 9am starting 30 January
  Event “Market”: Every 3 weeks on Saturday at 9:00 AM, starting 30 January
pottery class at 7pm for 10 weeks
  Asks [Every day] [Every weekday] [Every week] [Every month]
chem MTW 9am
  Event “Chem”: Every Monday, Tuesday and Wednesday at 9:00 AM
lab R 2-5pm
  Asks [Go ahead without that] [It's part of the title] [Never mind]
call with Jan tomorrow 4pm Berlin
  Asks [Berlin time] [My time]
party May 1oth at 7pm
  Asks [Go ahead without that] [It's part of the title] [Never mind]
viewing tomorrow 3pm at 10 Rose Court
  Event “Viewing”: Wed 13 Jan at 3:00 PM; at 10 Rose Court
hotel check in friday 3pm
  Event “Hotel check in”: Fri 15 Jan at 3:00 PM
remind me to have lunch at 1pm
  Reminder “Have lunch”: Tue 12 Jan at 1:00 PM
`,
  'an interval within a period that has begun': `
budget sync every other friday at 2 for the rest of the year
  Event “Budget sync”: Every other Friday at 2:00 PM, starting 15 January, until 31 December
sauna every other wednesday at 6pm this month
  Event “Sauna”: Every other Wednesday at 6:00 PM, starting 13 January, until 31 January
sauna every 3 days at 6pm this month
  Event “Sauna”: Every 3 days at 6:00 PM, starting 12 January, until 31 January
sauna every other day at 7am this week
  Event “Sauna”: Every other day at 7:00 AM, starting 13 January, until 17 January
sauna every other day at 7am in february
  Event “Sauna”: Every other day at 7:00 AM, starting 1 February, until 28 February
`,
  'a start date in a later clause': `
duty every 4th day at 08:00, first is on 30 january
  Event “Duty”: Every 4 days at 8:00 AM, starting 30 January
duty every 4th day at 08:00, the first on 30 january
  Event “Duty”: Every 4 days at 8:00 AM, starting 30 January
duty every 4th day at 08:00, next is on 30 january
  Event “Duty”: Every 4 days at 8:00 AM, starting 30 January
duty every 4th day at 08:00, they want me there on 30 january
  Asks [Go ahead without that] [Never mind]
duty every 4th day at 08:00, they want me there on 30 january » 30 january
  Event “Duty”: Every 4 days at 8:00 AM, starting 30 January
duty every other monday at 08:00, my turn comes on 25 january » starting 25 january
  Event “Duty”: Every other Monday at 8:00 AM, starting 25 January
`,
  'a remark after the title': `
remind me mondays at 8pm to put the bins out, missed them twice now
  Reminder “Put the bins out”: Every Monday at 8:00 PM
remind me at 10pm to hide the presents, kids nearly caught me
  Reminder “Hide the presents”: Tue 12 Jan at 10:00 PM
`,
  'a verb before a relative date': `
plumber coming day after tomorrow 1-3pm
  Event “Plumber coming”: Thu 14 Jan at 1:00 PM; 2 hours
`,
};

describe.each(Object.entries(TABLES))('%s', (_, table) => {
  it.each(rowsOf(table))('%s', async (conversation, gist) => {
    expect(await gistOf(conversation)).toBe(gist);
  });
});

it.each([
  ['cello lesson friday 5pm', 'lesson'],
  ['eye test friday 5pm', 'appointment'],
  ['bowling friday 5pm', 'event'],
  ['remind me to ring the doctor friday 5pm', 'other'],
])('files “%s” under %s', async (text, category) => {
  const { changes } = await chatInMemory().say(text);
  expect(changes.items.map(({ after }) => after.category)).toEqual([category]);
});

it('makes 20 items from one message, and none from a message with more', async () => {
  const list = (count) =>
    Array.from({ length: count }, (_, day) => `rehearsal on feb ${day + 1} at 5pm`).join('\n');
  expect((await chatInMemory().say(list(20))).changes.items).toHaveLength(20);

  const { reply, changes } = await chatInMemory().say(list(21));
  expect(reply).toContain('up to 20 items');
  expect(changes.items ?? []).toEqual([]);
});
