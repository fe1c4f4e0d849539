import {
  createTimeAnswer,
  text,
  toTime,
  type Problem,
  type Random,
} from '../../authoring';

export function generateHalfHour(random: Random): Problem {
  const hour = random.pickInteger(1, 12);
  const minute = random.pickOne([0, 30]);
  const nextHour = (hour % 12) + 1;
  const diagram = { type: 'clock', hour, minute } as const;
  return {
    form: 'setFromDigits',
    prompt: {
      en: text`Set the clock to ${toTime(hour, minute)}.`,
      zh: text`在钟面上拨出${toTime(hour, minute)}。`,
    },
    answer: createTimeAnswer(hour, minute, 30),
    hint: {
      en: 'The short hand shows the hour. The long hand shows the minutes.',
      zh: '短针是时针，表示几时；长针是分针，表示几分。',
    },
    steps:
      minute === 0
        ? [
            {
              en: 'On the hour, the long hand points to 12.',
              zh: '整时，分针指向12。',
            },
            {
              en: text`The short hand points to ${hour}.`,
              zh: text`时针指向${hour}。`,
              diagram,
            },
          ]
        : [
            {
              en: 'At half past, the long hand points to 6.',
              zh: '半时，分针指向6。',
            },
            {
              en: text`The short hand is halfway between ${hour} and ${nextHour}.`,
              zh: text`时针在${hour}和${nextHour}的正中间。`,
              diagram,
            },
          ],
    slips: {
      hourHandBeforeTheHour: minute === 30 ? [hour - 1, minute] : undefined,
    },
  };
}
