import {
  text,
  UNITS,
  type Bilingual,
  type Sentence,
  type Unit,
} from '../../authoring';
import { CHILD, defineCountUnit } from './story';

/** Two amounts, of which the larger is a multiple of the smaller. */
export interface MultipleSituation {
  unit: Unit;
  names: [smaller: Bilingual, larger: Bilingual];
  describeMultiple: (smaller: number, larger: number) => Sentence;
  describeLarger: (smaller: number, multiple: number) => Sentence;
  describeSmaller: (larger: number, multiple: number) => Sentence;
}

export const MULTIPLE_SITUATIONS: MultipleSituation[] = [
  {
    unit: defineCountUnit('bird', '只'),
    names: [
      { en: 'Geese', zh: '鹅' },
      { en: 'Ducks', zh: '鸭' },
    ],
    describeMultiple: (smaller, larger) => ({
      en: text`A pond has ${smaller} geese and ${larger} ducks. There are how many times as many ducks as geese?`,
      zh: text`池塘里有${smaller}只鹅、${larger}只鸭。鸭的只数是鹅的几倍？`,
    }),
    describeLarger: (smaller, multiple) => ({
      en: text`A pond has ${smaller} geese and ${multiple} times as many ducks. How many ducks are there?`,
      zh: text`池塘里有${smaller}只鹅，鸭的只数是鹅的${multiple}倍。鸭有多少只？`,
    }),
    describeSmaller: (larger, multiple) => ({
      en: text`A pond has ${larger} ducks. That is ${multiple} times the number of geese. How many geese are there?`,
      zh: text`池塘里有${larger}只鸭，是鹅的${multiple}倍。鹅有多少只？`,
    }),
  },
  {
    unit: defineCountUnit('year', '岁'),
    names: [
      { en: 'Panda', zh: '熊猫' },
      { en: 'Turtle', zh: '海龟' },
    ],
    describeMultiple: (smaller, larger) => ({
      en: text`A panda is ${smaller} years old and a turtle is ${larger}. The turtle is how many times as old?`,
      zh: text`熊猫今年${smaller}岁，海龟${larger}岁。海龟的年龄是熊猫的几倍？`,
    }),
    describeLarger: (smaller, multiple) => ({
      en: text`A panda is ${smaller} years old. A turtle is ${multiple} times as old. How old is the turtle?`,
      zh: text`熊猫今年${smaller}岁，海龟的年龄是熊猫的${multiple}倍。海龟多少岁？`,
    }),
    describeSmaller: (larger, multiple) => ({
      en: text`A turtle is ${larger} years old, ${multiple} times as old as a panda. How old is the panda?`,
      zh: text`海龟今年${larger}岁，是熊猫年龄的${multiple}倍。熊猫多少岁？`,
    }),
  },
  {
    unit: UNITS.meter,
    names: [
      { en: 'Tail', zh: '飘带' },
      { en: 'String', zh: '风筝线' },
    ],
    describeMultiple: (smaller, larger) => ({
      en: text`A kite has a tail ${smaller} meters long and a string ${larger} meters long. The string is how many times as long?`,
      zh: text`风筝的飘带长${smaller}米，风筝线长${larger}米。线的长度是飘带的几倍？`,
    }),
    describeLarger: (smaller, multiple) => ({
      en: text`A kite’s tail is ${smaller} meters long. Its string is ${multiple} times as long. How long is the string?`,
      zh: text`风筝的飘带长${smaller}米，线的长度是飘带的${multiple}倍。风筝线长多少米？`,
    }),
    describeSmaller: (larger, multiple) => ({
      en: text`A kite’s string is ${larger} meters long, ${multiple} times as long as its tail. How long is the tail?`,
      zh: text`风筝线长${larger}米，是飘带长度的${multiple}倍。飘带长多少米？`,
    }),
  },
  {
    unit: CHILD,
    names: [
      { en: 'Band', zh: '乐队' },
      { en: 'Choir', zh: '合唱队' },
    ],
    describeMultiple: (smaller, larger) => ({
      en: text`The band has ${smaller} children and the choir has ${larger}. The choir is how many times as large?`,
      zh: text`乐队有${smaller}人，合唱队有${larger}人。合唱队的人数是乐队的几倍？`,
    }),
    describeLarger: (smaller, multiple) => ({
      en: text`The band has ${smaller} children. The choir has ${multiple} times as many. How many are in the choir?`,
      zh: text`乐队有${smaller}人，合唱队的人数是乐队的${multiple}倍。合唱队有多少人？`,
    }),
    describeSmaller: (larger, multiple) => ({
      en: text`The choir has ${larger} children, ${multiple} times as many as the band. How many are in the band?`,
      zh: text`合唱队有${larger}人，是乐队人数的${multiple}倍。乐队有多少人？`,
    }),
  },
  {
    unit: UNITS.kilogram,
    names: [
      { en: 'Cat', zh: '猫' },
      { en: 'Pig', zh: '小猪' },
    ],
    describeMultiple: (smaller, larger) => ({
      en: text`A cat weighs ${smaller} kilograms and a pig weighs ${larger}. The pig is how many times as heavy?`,
      zh: text`猫重${smaller}千克，小猪重${larger}千克。小猪的体重是猫的几倍？`,
    }),
    describeLarger: (smaller, multiple) => ({
      en: text`A cat weighs ${smaller} kilograms. A pig is ${multiple} times as heavy. How much does the pig weigh?`,
      zh: text`猫重${smaller}千克，小猪的体重是猫的${multiple}倍。小猪重多少千克？`,
    }),
    describeSmaller: (larger, multiple) => ({
      en: text`A pig weighs ${larger} kilograms, ${multiple} times as much as a cat. How much does the cat weigh?`,
      zh: text`小猪重${larger}千克，是猫体重的${multiple}倍。猫重多少千克？`,
    }),
  },
  {
    unit: UNITS.minute,
    names: [
      { en: 'Ride', zh: '乘车' },
      { en: 'Walk', zh: '步行' },
    ],
    describeMultiple: (smaller, larger) => ({
      en: text`A trip to the park takes ${smaller} minutes by car and ${larger} on foot. Walking takes how many times as long?`,
      zh: text`去公园乘车要${smaller}分钟，步行要${larger}分钟。步行的时间是乘车的几倍？`,
    }),
    describeLarger: (smaller, multiple) => ({
      en: text`A car ride to the park takes ${smaller} minutes. Walking takes ${multiple} times as long. How long is the walk?`,
      zh: text`去公园乘车要${smaller}分钟，步行的时间是乘车的${multiple}倍。步行要多少分钟？`,
    }),
    describeSmaller: (larger, multiple) => ({
      en: text`A walk to the park takes ${larger} minutes, ${multiple} times as long as a car ride. How long is the ride?`,
      zh: text`去公园步行要${larger}分钟，是乘车时间的${multiple}倍。乘车要多少分钟？`,
    }),
  },
];
