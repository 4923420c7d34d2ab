import { describe, expect, it } from 'vitest';
import { chatInMemory } from '../../../../../test/support/chat-in-memory.ts';
import { BUSY_WEEK, gistOf, rowsOf } from '../../../../../test/support/gist.ts';

const TABLES = {
  'the two wordings': `
check the weather 10 min before guitar
  Event “Guitar lesson”: Every Tuesday at 5:00 PM; Check for rain 10 minutes before
let me know if I need a brolly for tennis
  Event “Tennis”: Every Saturday at 10:00 AM; Warn of rain 1 hour before
check the forecast 10 min before tennis and tell me if I need an umbrella
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 10 minutes before
remind me to take an umbrella 10 min before guitar if it's raining
  Event “Guitar lesson”: Every Tuesday at 5:00 PM; Warn of rain 10 minutes before
`,
  'rules, leads and units': `
send me the forecast the night before tennis » 8pm
  Event “Tennis”: Every Saturday at 10:00 AM; Send the forecast 14 hours before
if it drops below zero let me know an hour before gym
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Warn if below 0 °C, 1 hour before
heads up 2 hours before tennis if it's 86F or above
  Event “Tennis”: Every Saturday at 10:00 AM; Warn if above 30 °C, 2 hours before
give me the forecast the day before my flight
  Event “Flight to Lisbon”: Thu 28 Jan at 2:10 PM; Send the forecast 1 day before
for guitar, check rain 15 min ahead and snow an hour ahead
  Event “Guitar lesson”: Every Tuesday at 5:00 PM; Check for rain 15 minutes before; Check for snow 1 hour before
check the weather at 8am before tennis
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 2 hours before
check the weather in Lisbon 3 hours before my flight
  Event “Flight to Lisbon”: Thu 28 Jan at 2:10 PM; Check for rain 3 hours before; for Lisbon, Portugal
`,
  'in the message that makes the item': `
cycle to work weekdays 8am - will I need a raincoat? check 20 mins prior
  Event “Cycle to work”: Every weekday at 8:00 AM; Check for rain 20 minutes before
golf sunday 9am. Please alert me two hours in advance should rain be expected.
  Event “Golf”: Sun 17 Jan at 9:00 AM; Warn of rain 2 hours before
picnic sunday at noon, tell me at 9am if it's raining
  Event “Picnic”: Sun 17 Jan at 12:00 PM; Warn of rain 3 hours before
hike in Bristol sunday 9am + forecast 3h before
  Event “Hike”: Sun 17 Jan at 9:00 AM; at Bristol; Send the forecast 3 hours before; for Bristol, England, United Kingdom
remind me every day at 6pm to bring the cat in, but only if it's colder than 5°C
  Reminder “Bring the cat in”: Every day at 6:00 PM; Warn if below 5 °C, 1 hour before
send me the forecast every morning at 7
  Reminder “Weather”: Every day at 7:00 AM; Send the forecast 1 hour before
`,
  'changing and removing': `
warn me of rain before tennis » the rain alert is no use, remove it
  Nothing changes
check the weather before tennis » make it 30 mins
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 30 minutes before
check the weather 20 min before tennis » snow instead
  Event “Tennis”: Every Saturday at 10:00 AM; Check for snow 20 minutes before
check the weather before tennis » same for gym
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Check for rain 1 hour before. Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 1 hour before
warn me if it's below 5 before gym » actually 3
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Warn if below 3 °C, 1 hour before
warn me about rain or frost before gym » drop the rain check
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Warn if below 0 °C, 1 hour before
check the weather before tennis » stop checking the weather
  Nothing changes
`,
  questions: `
warn me if it's chilly before gym
  Asks [Below 0 °C] [Below 5 °C] [Below 10 °C]
warn me if it's chilly before gym » under 8
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Warn if below 8 °C, 1 hour before
check the weather two days before my flight
  Asks [24 hours before] [12 hours before] [3 hours before] [1 hour before]
cancel tennis if it rains
  Asks [Yes, warn me] [No, thanks]
`,
  'weather words that ask for no check': `
remind me to check the weather tomorrow at 8am
  Reminder “Check the weather”: Wed 13 Jan at 8:00 AM
remind me to buy an umbrella at 5pm
  Reminder “Buy an umbrella”: Tue 12 Jan at 5:00 PM
remind me to freeze the soup at 5pm
  Reminder “Freeze the soup”: Tue 12 Jan at 5:00 PM
check the ice maker tomorrow at 5pm
  Event “Check the ice maker”: Wed 13 Jan at 5:00 PM
remind me about the snow tyres tomorrow at 9
  Reminder “Snow tyres”: Wed 13 Jan at 9:00 AM
sales forecast review friday 2pm
  Event “Sales forecast review”: Fri 15 Jan at 2:00 PM
remind me at 5pm to ask if the snow boots have come
  Reminder “Ask if the snow boots have come”: Tue 12 Jan at 5:00 PM
I hate it when it rains
  Nothing changes
`,
  'follow-ups and detached values': `
check the weather 30 min before tennis » sorry, I meant the gym
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Check for rain 30 minutes before
check the weather 30 min before tennis » and for the gym too
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Check for rain 30 minutes before. Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 30 minutes before
check the weather 30 min before tennis » make it 45
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 45 minutes before
barbecue on Sunday at 2, hope it doesn't rain, check the weather an hour before
  Event “Barbecue”: Sun 17 Jan at 2:00 PM; Check for rain 1 hour before
add a cold warning for the gym, 2 degrees
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM; Warn if below 2 °C, 1 hour before
forecast before the dentist
  Event “Dentist”: Thu 14 Jan at 9:30 AM; Send the forecast 1 hour before
`,
  'a replaced check': `
check for rain 1 hour before tennis » better do the rain check 90 minutes before
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 1 hour 30 minutes before
check for rain before tennis » swap the rain check for a full forecast
  Event “Tennis”: Every Saturday at 10:00 AM; Send the forecast 1 hour before
send me the forecast before tennis » replace the forecast with a snow check
  Event “Tennis”: Every Saturday at 10:00 AM; Check for snow 1 hour before
`,
  'a title that modifies a check': `
warn me before tennis if it's above 28 » Change the tennis heat warning to above 32.
  Event “Tennis”: Every Saturday at 10:00 AM; Warn if above 32 °C, 1 hour before
warn me before tennis if it's below 3 » change my tennis cold alert to 0
  Event “Tennis”: Every Saturday at 10:00 AM; Warn if below 0 °C, 1 hour before
check for rain before tennis » move the tennis rain check to 2 hours before
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 2 hours before
check for rain before tennis » change the tennis rain check to snow
  Event “Tennis”: Every Saturday at 10:00 AM; Check for snow 1 hour before
send me the forecast before tennis » what's next » send the tennis forecast 3 hours before instead
  Event “Tennis”: Every Saturday at 10:00 AM; Send the forecast 3 hours before
check for rain before tennis » quit the tennis rain alerts
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 1 hour before
check for rain before tennis » skip the tennis rain check this week
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 1 hour before
check for rain before tennis » move the tennis rain check to 8am
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 2 hours before
check for rain before tennis » move the rain check to 8am
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 2 hours before
check for rain before tennis » change tennis from rain to snow
  Event “Tennis”: Every Saturday at 10:00 AM; Check for rain 1 hour before. Asks [Go ahead without that] [Never mind]
check for rain before tennis » cancel tennis on saturday bad weather
  Event “Tennis”: Every Saturday at 10:00 AM, not Sat 16 Jan; Check for rain 1 hour before
`,
  'a removal by compound name reverts the first message only': `
check for rain before tennis » remove the tennis rain check
  Nothing changes
check for rain before guitar » turn off my guitar lesson weather alert
  Nothing changes
send me the forecast before tennis » what's next » remove the tennis forecast
  Nothing changes
sales forecast friday 3pm » cancel the sales forecast
  Nothing changes
check for rain before lunch with Omar » delete the lunch with Omar rain check
  Nothing changes
check for rain before game night » turn the game night rain alert off
  Nothing changes
check for rain before tennis » cancel tennis's weather check
  Nothing changes
`,
  'listing checks': `
check for rain before the dentist » what weather checks do I have
  Event “Dentist”: Thu 14 Jan at 9:30 AM; Check for rain 1 hour before. Lists Dentist (Thu 14 Jan)
`,
  'a warning given as a reason adds no check': `
cancel gym on friday, weather warning
  Event “Gym”: Every Monday, Wednesday and Friday at 7:00 AM, not Fri 15 Jan
`,
};

describe.each(Object.entries(TABLES))('%s', (_, table) => {
  it.each(rowsOf(table))('%s', async (conversation, gist) => {
    expect(await gistOf(conversation)).toBe(gist);
  });
});

it("reads a bare temperature in the user's units", async () => {
  const chat = chatInMemory({ given: { ...BUSY_WEEK, units: 'F' } });
  const { changes } = await chat.say("warn me before tennis if it's under 41");
  expect(changes.items[0].after.conditions).toMatchObject([{ rule: 'below_temp', threshold: 5 }]);
});

it.each([
  [['I live in Leeds'], 'Leeds'],
  [['portland', 'the Maine one'], 'Maine'],
])('takes %j as the missing city', async (answers, city) => {
  const chat = chatInMemory({ given: { ...BUSY_WEEK, home: false } });
  let turn = await chat.say('check the weather before tennis');
  for (const answer of answers) turn = await chat.say(answer);
  expect(turn.changes.profile.home.label).toContain(city);
  expect(turn.changes.items[0].after.conditions).toMatchObject([{ rule: 'rain', offsetMin: 60 }]);
});
