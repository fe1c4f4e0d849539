import {
  createNumberAnswer,
  createRational,
  joinSentences,
  math,
  pickPeople,
  SPEED_UNITS,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type Random,
  type Sentence,
  type Value,
} from '../../authoring';
import { explainJourney } from './journeys';

interface Chase {
  slowSpeed: number;
  fastSpeed: number;
  lead: number;
}

/** `writtenLead` is the lead as the story gives it, such as a speed times a time. */
function createChaseSolution(
  { slowSpeed, fastSpeed, lead }: Chase,
  relation: Sentence,
  writtenLead: Value = lead,
): Omit<Problem, 'form' | 'prompt'> {
  const time = lead / (fastSpeed - slowSpeed);
  const createDistance = (speed: number) => ({
    size: speed * time,
    label: math`${speed}x`,
  });
  return {
    answer: createNumberAnswer(time, { unit: UNITS.minute }),
    hint: {
      en: 'How much farther must the faster one go? How much of that is gained each minute?',
      zh: '快的一方一共要多走多少米？每分钟能多走多少米？',
    },
    steps: explainJourney(
      {
        ...joinSentences([
          {
            en: text`Say it takes ${math`x`} minutes.`,
            zh: text`设需要${math`x`}分钟。`,
          },
          relation,
        ]),
        equation: math`${fastSpeed}x = ${slowSpeed}x + ${writtenLead}`,
        diagram: {
          type: 'barModel',
          bars: [
            {
              name: { en: 'faster', zh: '快' },
              parts: [createDistance(fastSpeed)],
            },
            {
              name: { en: 'slower', zh: '慢' },
              parts: [
                { size: lead, label: lead, isDashed: true },
                createDistance(slowSpeed),
              ],
            },
          ],
        },
      },
      { left: [fastSpeed, 0], right: [slowSpeed, lead] },
    ),
    slips: {
      confusedMeetingWithChasing: createRational(lead, fastSpeed + slowSpeed),
      usedOneSpeedOnly: createRational(lead, fastSpeed),
    },
  };
}

export function askCatchUpTime(random: Random): Problem {
  const [leader, chaser] = pickPeople(random, 2).map(({ name }) => name);
  const [slowSpeed, fastSpeed] = [
    random.pickInteger(45, 60, 5),
    random.pickInteger(75, 95, 5),
  ];
  const lead = (fastSpeed - slowSpeed) * random.pickInteger(3, 12);
  const gap = toQuantity(lead, UNITS.meter);
  return {
    form: 'catchUp',
    prompt: {
      en: text`${leader} is ${gap} ahead on a path and walks on at ${toQuantity(slowSpeed, SPEED_UNITS.meterPerMinute)}. ${chaser} follows at ${toQuantity(fastSpeed, SPEED_UNITS.meterPerMinute)}. How many minutes does ${chaser} take to catch up?`,
      zh: text`${leader}在${chaser}前方${gap}处，两人同时同向而行。${leader}每分钟走${slowSpeed}米，${chaser}每分钟走${fastSpeed}米。${chaser}多少分钟后能追上？`,
    },
    ...createChaseSolution(
      { slowSpeed, fastSpeed, lead },
      {
        en: text`${chaser} must go ${gap} farther than ${leader}.`,
        zh: text`追上时，${chaser}比${leader}多走${gap}。`,
      },
    ),
  };
}

export function askCatchUpAfterDelay(random: Random): Problem {
  const [{ name, possessive, pronounZh }] = pickPeople(random, 1);
  const [slowSpeed, fastSpeed, delay] = random.pickWhere(
    () => [
      random.pickInteger(50, 80, 10),
      random.pickInteger(150, 240, 10),
      random.pickInteger(4, 12),
    ],
    ([slow, fast, minutes]) => (slow * minutes) % (fast - slow) === 0,
  );
  const lead = slowSpeed * delay;
  const solution = createChaseSolution(
    { slowSpeed, fastSpeed, lead },
    {
      en: text`Dad rides as far as ${name} walks, including the head start.`,
      zh: text`追上时，爸爸骑的路程等于${name}一共走的路程。`,
    },
    math`${slowSpeed} × ${delay}`,
  );
  return {
    ...solution,
    form: 'catchUpAfterDelay',
    prompt: {
      en: text`${name} walks to school at ${toQuantity(slowSpeed, SPEED_UNITS.meterPerMinute)} but forgets ${possessive} lunch. Dad leaves home ${toQuantity(delay, UNITS.minute)} later and bikes the same way at ${toQuantity(fastSpeed, SPEED_UNITS.meterPerMinute)}. How long does Dad ride before he catches up?`,
      zh: text`${name}步行上学，每分钟走${slowSpeed}米。${delay}分钟后，爸爸发现${pronounZh}忘带午饭，从家骑车沿原路去追，每分钟骑${fastSpeed}米。爸爸骑多少分钟能追上？`,
    },
    slips: {
      ...solution.slips,
      timedFromWrongStart: lead / (fastSpeed - slowSpeed) + delay,
    },
  };
}

export function askLappingTime(random: Random): Problem {
  const [faster, slower] = pickPeople(random, 2).map(({ name }) => name);
  const lead = random.pickOne([200, 300, 400]);
  const slowSpeed = random.pickInteger(130, 180, 10);
  const fastSpeed =
    slowSpeed +
    random.pickOne(
      [20, 25, 30, 40, 50, 60, 80].filter(gain => lead % gain === 0),
    );
  const lap = toQuantity(lead, UNITS.meter);
  return {
    form: 'lapping',
    prompt: {
      en: text`One lap of a track is ${lap}. ${faster} and ${slower} start together and run the same way, at ${toQuantity(fastSpeed, SPEED_UNITS.meterPerMinute)} and ${toQuantity(slowSpeed, SPEED_UNITS.meterPerMinute)}. After how many minutes is ${faster} a full lap ahead?`,
      zh: text`环形跑道一圈长${lap}。${faster}和${slower}同时同地同向起跑，每分钟分别跑${fastSpeed}米和${slowSpeed}米。多少分钟后${faster}第一次追上${slower}？`,
    },
    ...createChaseSolution(
      { slowSpeed, fastSpeed, lead },
      {
        en: text`${faster} must run one lap more than ${slower}.`,
        zh: text`第一次追上时，${faster}正好多跑一圈。`,
      },
    ),
  };
}
