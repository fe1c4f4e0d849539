import {
  createNumberAnswer,
  createRange,
  createRational,
  math,
  pickPeople,
  SPEED_UNITS,
  sumNumbers,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type Random,
} from '../../authoring';
import { createMeetingBar, explainJourney } from './journeys';

const HINT = {
  en: 'When they meet, their two distances add up to the whole distance.',
  zh: '相遇时，两者所走的路程之和等于总路程。',
};

export function askMeetingTime(random: Random): Problem {
  const [first, second] = pickPeople(random, 2).map(({ name }) => name);
  const speeds = random.pickMany(createRange(50, 80, 5), 2);
  const [firstSpeed, secondSpeed] = speeds.map(speed =>
    toQuantity(speed, SPEED_UNITS.meterPerMinute),
  );
  const time = random.pickInteger(4, 15);
  const distance = sumNumbers(speeds) * time;
  const gap = toQuantity(distance, UNITS.meter);
  return {
    form: 'meetingTime',
    prompt: {
      en: text`${first} and ${second} are ${gap} apart. They start at the same time and walk toward each other, at ${firstSpeed} and ${secondSpeed}. After how many minutes do they meet?`,
      zh: text`${first}和${second}从相距${gap}的两地同时出发，相向而行，每分钟分别走${speeds[0]}米和${speeds[1]}米。多少分钟后相遇？`,
    },
    answer: createNumberAnswer(time, { unit: UNITS.minute }),
    hint: HINT,
    steps: explainJourney(
      {
        en: text`Say they meet after ${math`x`} minutes. Their distances add up to ${gap}.`,
        zh: text`设${math`x`}分钟后相遇，两人的路程之和是${gap}。`,
        equation: math`${speeds[0]}x + ${speeds[1]}x = ${distance}`,
        diagram: createMeetingBar(
          speeds.map(size => ({ size, label: math`${size}x` })),
          gap,
        ),
      },
      { left: [sumNumbers(speeds), 0], right: [0, distance] },
    ),
    slips: {
      confusedMeetingWithChasing: createRational(
        distance,
        Math.abs(speeds[0] - speeds[1]),
      ),
      usedOneSpeedOnly: createRational(distance, speeds[0]),
    },
  };
}

export function askSecondSpeed(random: Random): Problem {
  const [busSpeed, carSpeed] = [
    random.pickInteger(55, 75, 5),
    random.pickInteger(80, 105, 5),
  ];
  const time = random.pickInteger(2, 4);
  const distance = (busSpeed + carSpeed) * time;
  const [gap, duration] = [
    toQuantity(distance, UNITS.kilometer),
    toQuantity(time, UNITS.hour),
  ];
  return {
    form: 'meetingSpeed',
    prompt: {
      en: text`A bus and a car leave two cities ${gap} apart at the same time and drive toward each other. They meet after ${duration}. The bus goes ${toQuantity(busSpeed, SPEED_UNITS.kilometerPerHour)}. How far does the car go each hour?`,
      zh: text`两城相距${gap}，客车和轿车同时从两城相对开出，${duration}后相遇。客车每小时行${busSpeed}千米，轿车每小时行多少千米？`,
    },
    answer: createNumberAnswer(carSpeed, { unit: UNITS.kilometer }),
    hint: HINT,
    steps: explainJourney(
      {
        en: text`Say the car goes ${math`x`} kilometers each hour. The two distances add up to ${gap}.`,
        zh: text`设轿车每小时行${math`x`}千米，两车的路程之和是${gap}。`,
        equation: math`${time}x + ${busSpeed} × ${time} = ${distance}`,
        diagram: createMeetingBar(
          [
            { size: carSpeed, label: math`${time}x` },
            { size: busSpeed, label: math`${busSpeed} × ${time}` },
          ],
          gap,
        ),
      },
      { left: [time, busSpeed * time], right: [0, distance] },
    ),
    slips: { usedOneSpeedOnly: busSpeed + carSpeed },
  };
}

export function askMeetingAfterHeadStart(random: Random): Problem {
  const [slowSpeed, fastSpeed] = [
    random.pickInteger(60, 90, 10),
    random.pickInteger(110, 160, 10),
  ];
  const time = random.pickInteger(2, 4);
  const distance = slowSpeed + (slowSpeed + fastSpeed) * time;
  const gap = toQuantity(distance, UNITS.kilometer);
  return {
    form: 'meetingAfterHeadStart',
    prompt: {
      en: text`Two stations are ${gap} apart. A freight train leaves one at ${toQuantity(slowSpeed, SPEED_UNITS.kilometerPerHour)}. After ${toQuantity(1, UNITS.hour)}, an express leaves the other at ${toQuantity(fastSpeed, SPEED_UNITS.kilometerPerHour)} to meet it. How long does the express travel before they meet?`,
      zh: text`甲、乙两站相距${gap}。慢车从甲站开往乙站，每小时行${slowSpeed}千米；${1}小时后快车从乙站相向开出，每小时行${fastSpeed}千米。快车开出多少小时后两车相遇？`,
    },
    answer: createNumberAnswer(time, { unit: UNITS.hour }),
    hint: HINT,
    steps: explainJourney(
      {
        en: text`Say the express travels ${math`x`} hours. Add the head start and the two distances after it.`,
        zh: text`设快车开出${math`x`}小时后相遇。慢车先行的路程加上两车同时行的路程，等于总路程。`,
        equation: math`${slowSpeed} + ${slowSpeed}x + ${fastSpeed}x = ${distance}`,
        diagram: createMeetingBar(
          [
            { size: slowSpeed, label: slowSpeed },
            ...[slowSpeed, fastSpeed].map(speed => ({
              size: speed * time,
              label: math`${speed}x`,
            })),
          ],
          gap,
        ),
      },
      { left: [slowSpeed + fastSpeed, slowSpeed], right: [0, distance] },
    ),
    slips: {
      ignoredHeadStart: createRational(distance, slowSpeed + fastSpeed),
      timedFromWrongStart: time + 1,
    },
  };
}
