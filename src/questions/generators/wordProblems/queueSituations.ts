import {
  defineNoun,
  OBJECTS,
  text,
  type CountableNoun,
  type Expression,
  type Sentence,
  type Unit,
} from '../../authoring';
import { CHILD, defineCountUnit } from './story';

/** Members in single file. Every position parameter is an ordinal. */
export interface QueueSituation {
  noun: CountableNoun;
  unit: Unit;
  /** The member that is, or belongs to, the named child. */
  nameMember: (name: Expression) => Sentence;
  describeNeighbors: (
    name: Expression,
    ahead: number,
    behind: number,
  ) => Sentence;
  describePositions: (
    name: Expression,
    fromFront: Expression,
    fromBack: Expression,
  ) => Sentence;
  describeBehind: (
    name: Expression,
    total: number,
    position: Expression,
  ) => Sentence;
  describeBetween: (
    names: Expression[],
    start: Expression,
    end: Expression,
  ) => Sentence;
}

export const QUEUE_SITUATIONS: QueueSituation[] = [
  {
    noun: {
      ...defineNoun('child', '个', '小朋友', 'children'),
      icon: 'human-male',
    },
    unit: CHILD,
    nameMember: name => ({ en: text`${name}`, zh: text`${name}` }),
    describeNeighbors: (name, ahead, behind) => ({
      en: text`In the lunch line, ${ahead} children are ahead of ${name} and ${behind} are behind. How many children are in line?`,
      zh: text`小朋友排队打饭。${name}前面有${ahead}人，后面有${behind}人。这一队一共有多少人？`,
    }),
    describePositions: (name, fromFront, fromBack) => ({
      en: text`In the lunch line, ${name} is ${fromFront} from the front and ${fromBack} from the back. How many children are in line?`,
      zh: text`小朋友排队打饭。从前面数，${name}排${fromFront}；从后面数，排${fromBack}。这一队一共有多少人？`,
    }),
    describeBehind: (name, total, position) => ({
      en: text`${total} children line up for lunch. ${name} is ${position} in line. How many are behind ${name}?`,
      zh: text`${total}个小朋友排队打饭，从前面数，${name}排${position}。${name}后面有几人？`,
    }),
    describeBetween: ([name, otherName], start, end) => ({
      en: text`In the lunch line, ${name} is ${start} and ${otherName} is ${end}. How many children are between them?`,
      zh: text`小朋友排队打饭。${name}排${start}，${otherName}排${end}。两人之间有几人？`,
    }),
  },
  {
    noun: { ...defineNoun('runner', '名', '选手'), icon: 'run' },
    unit: defineCountUnit('runner', '人'),
    nameMember: name => ({ en: text`${name}`, zh: text`${name}` }),
    describeNeighbors: (name, ahead, behind) => ({
      en: text`${ahead} runners finished before ${name} and ${behind} finished after. How many ran the race?`,
      zh: text`赛跑时，${ahead}人比${name}先到终点，${behind}人比${name}后到。一共有多少人赛跑？`,
    }),
    describePositions: (name, fromFront, fromBack) => ({
      en: text`${name} was the ${fromFront} fastest runner in a race, and also the ${fromBack} slowest. How many ran the race?`,
      zh: text`赛跑时，${name}是${fromFront}名，也是倒数${fromBack}名。一共有多少人赛跑？`,
    }),
    describeBehind: (name, total, position) => ({
      en: text`${total} runners finished a race. ${name} came in ${position}. How many finished after ${name}?`,
      zh: text`${total}人参加赛跑，${name}得了${position}名。有几人比${name}后到终点？`,
    }),
    describeBetween: ([name, otherName], start, end) => ({
      en: text`In a race, ${name} came in ${start} and ${otherName} came in ${end}. How many runners finished between them?`,
      zh: text`赛跑时，${name}得了${start}名，${otherName}得了${end}名。名次在两人之间的有几人？`,
    }),
  },
  {
    noun: {
      ...defineNoun('train car', '节', '车厢'),
      icon: 'train-car-passenger',
    },
    unit: defineCountUnit('car', '节'),
    nameMember: name => ({
      en: text`${name}’s car`,
      zh: text`${name}坐的车厢`,
    }),
    describeNeighbors: (name, ahead, behind) => ({
      en: text`A train has ${ahead} cars ahead of ${name}’s car and ${behind} behind it. How many cars does it have?`,
      zh: text`${name}坐的车厢前面有${ahead}节车厢，后面有${behind}节。这列火车一共有多少节车厢？`,
    }),
    describePositions: (name, fromFront, fromBack) => ({
      en: text`On a train, ${name}’s car is ${fromFront} from the front and ${fromBack} from the back. How many cars are there?`,
      zh: text`${name}坐的车厢，从前面数是${fromFront}节，从后面数是${fromBack}节。一共有多少节车厢？`,
    }),
    describeBehind: (name, total, position) => ({
      en: text`A train has ${total} cars. ${name} rides in the ${position} car from the front. How many cars are behind it?`,
      zh: text`一列火车有${total}节车厢，${name}坐在从前面数的${position}节。这节车厢后面还有几节？`,
    }),
    describeBetween: ([name, otherName], start, end) => ({
      en: text`On a train, ${name} rides in the ${start} car and ${otherName} in the ${end}. How many cars are between theirs?`,
      zh: text`坐火车时，${name}在${start}节车厢，${otherName}在${end}节。中间隔着几节车厢？`,
    }),
  },
  {
    noun: OBJECTS.boat,
    unit: defineCountUnit('boat', '条'),
    nameMember: name => ({ en: text`${name}’s boat`, zh: text`${name}的船` }),
    describeNeighbors: (name, ahead, behind) => ({
      en: text`In a boat parade, ${ahead} boats sail ahead of ${name}’s and ${behind} follow it. How many boats are there?`,
      zh: text`小船排成一队，${name}的船前面有${ahead}条，后面有${behind}条。一共有多少条船？`,
    }),
    describePositions: (name, fromFront, fromBack) => ({
      en: text`In a boat parade, ${name}’s boat is ${fromFront} from the front and ${fromBack} from the back. How many boats are there?`,
      zh: text`小船排成一队，${name}的船从前面数是${fromFront}条，从后面数是${fromBack}条。一共有多少条船？`,
    }),
    describeBehind: (name, total, position) => ({
      en: text`${total} boats pass under a bridge, one by one. ${name}’s boat goes ${position}. How many go after it?`,
      zh: text`${total}条小船依次过桥洞，${name}的船是${position}条。它后面还有几条？`,
    }),
    describeBetween: ([name, otherName], start, end) => ({
      en: text`Boats pass under a bridge. ${name}’s goes ${start} and ${otherName}’s goes ${end}. How many go between them?`,
      zh: text`小船依次过桥洞，${name}的船是${start}条，${otherName}的是${end}条。它们之间有几条船？`,
    }),
  },
  {
    noun: { ...defineNoun('pony', '匹', '小马', 'ponies'), icon: 'horse' },
    unit: defineCountUnit('pony', '匹', 'ponies'),
    nameMember: name => ({
      en: text`${name}’s pony`,
      zh: text`${name}骑的小马`,
    }),
    describeNeighbors: (name, ahead, behind) => ({
      en: text`On a trail, ${ahead} ponies walk ahead of ${name}’s pony and ${behind} walk behind. How many ponies are there?`,
      zh: text`${name}骑着一匹小马，前面有${ahead}匹，后面跟着${behind}匹。一共有多少匹小马？`,
    }),
    describePositions: (name, fromFront, fromBack) => ({
      en: text`On a trail, ${name}’s pony is ${fromFront} from the front and ${fromBack} from the back. How many ponies are there?`,
      zh: text`${name}骑的小马，从前面数是${fromFront}匹，从后面数是${fromBack}匹。这一队有多少匹小马？`,
    }),
    describeBehind: (name, total, position) => ({
      en: text`${total} ponies walk in a line. ${name} rides the ${position} one. How many ponies are behind it?`,
      zh: text`${total}匹小马排成一队，${name}骑的是从前面数的${position}匹。它后面有几匹？`,
    }),
    describeBetween: ([name, otherName], start, end) => ({
      en: text`Ponies walk in a line. ${name} rides the ${start} and ${otherName} rides the ${end}. How many are between them?`,
      zh: text`小马排成一队，${name}骑${start}匹，${otherName}骑${end}匹。它们之间有几匹小马？`,
    }),
  },
  {
    noun: OBJECTS.car,
    unit: defineCountUnit('car', '辆'),
    nameMember: name => ({ en: text`${name}’s car`, zh: text`${name}家的车` }),
    describeNeighbors: (name, ahead, behind) => ({
      en: text`At a car wash, ${ahead} cars wait ahead of ${name}’s car and ${behind} wait behind it. How many cars are waiting?`,
      zh: text`汽车排队洗车，${name}家的车前面有${ahead}辆，后面有${behind}辆。一共有多少辆车？`,
    }),
    describePositions: (name, fromFront, fromBack) => ({
      en: text`At a car wash, ${name}’s car is ${fromFront} from the front and ${fromBack} from the back. How many cars are in line?`,
      zh: text`排队洗车时，${name}家的车从前面数是${fromFront}辆，从后面数是${fromBack}辆。一共有多少辆车？`,
    }),
    describeBehind: (name, total, position) => ({
      en: text`${total} cars wait at a car wash. ${name}’s car will be washed ${position}. How many will be washed after it?`,
      zh: text`${total}辆汽车排队洗车，${name}家的车${position}个洗。它后面还有几辆？`,
    }),
    describeBetween: ([name, otherName], start, end) => ({
      en: text`At a car wash, ${name}’s car is ${start} in line and ${otherName}’s is ${end}. How many cars are between them?`,
      zh: text`排队洗车时，${name}家的车排${start}，${otherName}家的排${end}。它们之间有几辆车？`,
    }),
  },
];
