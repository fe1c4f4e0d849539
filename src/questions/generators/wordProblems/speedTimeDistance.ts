import {
  createNumberAnswer,
  joinSentences,
  math,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import {
  createEqualGroupsModel,
  createEqualParts,
  createFirstGroupModel,
  createKnownAmount,
  createUnknownAmount,
} from './barModels';
import { TRAVELERS, type Traveler } from './travelers';

interface Params {
  maxTime: number;
  speedStep: number;
}

interface Journey extends Traveler {
  speed: number;
  time: number;
  distance: number;
}

function describeSpeedAndTime({
  subject,
  verb,
  units,
  speed,
  time,
}: Journey): Sentence {
  const [unitDistance, duration] = [
    toQuantity(speed, units.distance),
    toQuantity(time, units.time),
  ];
  return {
    en: text`${subject.en} ${verb.en} ${unitDistance} each ${units.time.one} for ${duration}.`,
    zh: text`${subject.zh}每${units.time.zh}${verb.zh}${unitDistance}，${verb.zh}了${duration}。`,
  };
}

function explainDistance({ speed, time, distance }: Journey): Step {
  return {
    en: 'Distance is speed times time.',
    zh: '速度乘时间等于路程。',
    equation: math`${speed} × ${time} = ${distance}`,
  };
}

function askDistance(journey: Journey): Problem {
  const { verb, units, speed, time, distance } = journey;
  const unitDistance = toQuantity(speed, units.distance);
  return {
    form: 'distance',
    prompt: joinSentences([
      describeSpeedAndTime(journey),
      {
        en: 'How far is that?',
        zh: `一共${verb.zh}了多少${units.distance.zh}？`,
      },
    ]),
    diagram: createEqualGroupsModel(time, unitDistance, math`?`),
    answer: createNumberAnswer(distance, { unit: units.distance }),
    hint: {
      en: `Every ${units.time.one} adds the same distance. How many ${units.time.other} are there?`,
      zh: `每${units.time.zh}的路程相同，想一想一共有几个这样的路程。`,
    },
    steps: [
      {
        en: text`The trip is ${time} stretches of ${unitDistance}.`,
        zh: text`全程是${time}个${unitDistance}。`,
      },
      explainDistance(journey),
    ],
    slips: { addedInsteadOfMultiplying: speed + time },
  };
}

function askSpeed({
  subject,
  verb,
  units,
  speed,
  time,
  distance,
}: Journey): Problem {
  const [length, duration] = [
    toQuantity(distance, units.distance),
    toQuantity(time, units.time),
  ];
  return {
    form: 'speed',
    prompt: {
      en: text`${subject.en} ${verb.en} ${length} in ${duration}. What was the average speed?`,
      zh: text`${subject.zh}${duration}${verb.zh}了${length}。平均速度是多少？`,
    },
    diagram: createEqualGroupsModel(time, math`?`, length),
    answer: createNumberAnswer(speed, { unit: units.speed, form: 'integer' }),
    hint: {
      en: `Speed is the distance covered in one ${units.time.one}.`,
      zh: `速度就是每${units.time.zh}所行的路程。`,
    },
    steps: [
      {
        en: text`Share ${length} equally over ${duration}.`,
        zh: text`把${length}平均分成${time}份，每份是一${units.time.zh}的路程。`,
      },
      {
        en: 'Speed is distance divided by time.',
        zh: '路程除以时间等于速度。',
        equation: math`${distance} ÷ ${time} = ${speed}`,
      },
    ],
    slips: {
      multipliedTheWholeAmount: distance * time,
      subtractedInsteadOfDividing: distance - time,
    },
  };
}

function askTime({
  subject,
  verb,
  units,
  speed,
  time,
  distance,
}: Journey): Problem {
  const [length, unitDistance] = [distance, speed].map(value =>
    toQuantity(value, units.distance),
  );
  return {
    form: 'time',
    prompt: {
      en: text`${subject.en} ${verb.en} ${length}, covering ${unitDistance} each ${units.time.one}. How long did it take?`,
      zh: text`${subject.zh}每${units.time.zh}${verb.zh}${unitDistance}，${verb.zh}${length}需要多长时间？`,
    },
    diagram: createFirstGroupModel(time, unitDistance, length),
    answer: createNumberAnswer(time, { unit: units.time, form: 'integer' }),
    hint: {
      en: `How many times does one ${units.time.one}’s distance fit into the whole trip?`,
      zh: `全程里面有几个一${units.time.zh}的路程？`,
    },
    steps: [
      {
        en: text`Each stretch of ${unitDistance} takes one ${units.time.one}.`,
        zh: text`每${verb.zh}${unitDistance}要用一${units.time.zh}。`,
      },
      {
        en: 'Time is distance divided by speed.',
        zh: '路程除以速度等于时间。',
        equation: math`${distance} ÷ ${speed} = ${time}`,
      },
    ],
    slips: {
      multipliedTheWholeAmount: distance * speed,
      subtractedInsteadOfDividing: distance - speed,
    },
  };
}

function askReturnSpeed(random: Random, traveler: Traveler): Problem {
  const returnTime = random.pickInteger(3, 6);
  const time = returnTime + 1;
  const [minSpeed, maxSpeed] = traveler.speedRange;
  const speedGain = random.pickInteger(
    Math.ceil(minSpeed / returnTime),
    Math.floor(maxSpeed / time),
  );
  const [speed, returnSpeed] = [speedGain * returnTime, speedGain * time];
  const journey = { ...traveler, speed, time, distance: speed * time };
  const duration = toQuantity(returnTime, traveler.units.time);
  return {
    form: 'returnSpeed',
    prompt: joinSentences([
      describeSpeedAndTime(journey),
      {
        en: text`The trip back along the same route took ${duration}. What was the average speed going back?`,
        zh: text`原路返回用了${duration}，返回时的平均速度是多少？`,
      },
    ]),
    diagram: {
      type: 'barModel',
      bars: [
        {
          name: { en: 'Out', zh: '去' },
          parts: [
            createKnownAmount(speed),
            ...createEqualParts(time - 1, speed),
          ],
        },
        {
          name: { en: 'Back', zh: '回' },
          parts: [
            createUnknownAmount(returnSpeed),
            ...createEqualParts(returnTime - 1, returnSpeed),
          ],
        },
      ],
    },
    answer: createNumberAnswer(returnSpeed, {
      unit: traveler.units.speed,
      form: 'integer',
    }),
    hint: {
      en: 'The distance is the same both ways. Find it first.',
      zh: '往返的路程相同，先求出路程。',
    },
    steps: [
      explainDistance(journey),
      {
        en: 'Divide that distance by the time going back.',
        zh: '用路程除以返回的时间。',
        equation: math`${journey.distance} ÷ ${returnTime} = ${returnSpeed}`,
      },
    ],
    slips: { stoppedAfterFirstStep: journey.distance },
  };
}

export function generateSpeedTimeDistance(
  random: Random,
  { maxTime, speedStep }: Params,
  { level }: GeneratorContext,
): Problem {
  const traveler = random.pickOne(TRAVELERS);
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askReturnSpeed(random, traveler);
  }
  const [speed, time] = [
    random.pickInteger(...traveler.speedRange, speedStep),
    random.pickInteger(3, maxTime),
  ];
  return random.pickOne([askDistance, askSpeed, askTime])({
    ...traveler,
    speed,
    time,
    distance: speed * time,
  });
}
