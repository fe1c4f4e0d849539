import { text, UNITS, type Sentence, type Unit } from '../../authoring';
import { defineCountUnit, PERSON } from './story';

export interface EqualGroupSituation {
  itemUnit: Unit;
  groupUnit: Unit;
  describeTotal: (size: number, count: number) => Sentence;
  describeSharing: (total: number, count: number) => Sentence;
  describeGrouping: (total: number, size: number) => Sentence;
}

export const EQUAL_GROUP_SITUATIONS: EqualGroupSituation[] = [
  {
    itemUnit: PERSON,
    groupUnit: defineCountUnit('boat', '条'),
    describeTotal: (size, count) => ({
      en: text`Each boat holds ${size} people. How many people fit in ${count} boats?`,
      zh: text`每条船坐${size}人，${count}条船能坐多少人？`,
    }),
    describeSharing: (total, count) => ({
      en: text`${total} people split equally among ${count} boats. How many are in each boat?`,
      zh: text`${total}人平均坐在${count}条船上，每条船坐几人？`,
    }),
    describeGrouping: (total, size) => ({
      en: text`${total} people go boating, ${size} to a boat. How many boats do they need?`,
      zh: text`${total}人去划船，每条船坐${size}人，需要几条船？`,
    }),
  },
  {
    itemUnit: defineCountUnit('mooncake', '块'),
    groupUnit: defineCountUnit('box', '盒', 'boxes'),
    describeTotal: (size, count) => ({
      en: text`A box holds ${size} mooncakes. Grandpa buys ${count} boxes. How many mooncakes is that?`,
      zh: text`一盒月饼有${size}块，爷爷买了${count}盒，一共有多少块？`,
    }),
    describeSharing: (total, count) => ({
      en: text`A baker packs ${total} mooncakes equally into ${count} boxes. How many go in each box?`,
      zh: text`把${total}块月饼平均装进${count}个盒子，每盒装几块？`,
    }),
    describeGrouping: (total, size) => ({
      en: text`A baker has ${total} mooncakes and packs ${size} in each box. How many boxes are filled?`,
      zh: text`有${total}块月饼，每${size}块装一盒，可以装几盒？`,
    }),
  },
  {
    itemUnit: defineCountUnit('tree', '棵'),
    groupUnit: defineCountUnit('row', '行'),
    describeTotal: (size, count) => ({
      en: text`An orchard has ${size} trees in each of its ${count} rows. How many trees are there?`,
      zh: text`果园里每行种${size}棵树，种了${count}行，一共有多少棵？`,
    }),
    describeSharing: (total, count) => ({
      en: text`We plant ${total} trees in ${count} equal rows. How many trees are in a row?`,
      zh: text`把${total}棵树苗平均种成${count}行，每行种几棵？`,
    }),
    describeGrouping: (total, size) => ({
      en: text`We plant ${total} trees, ${size} in each row. How many rows do we plant?`,
      zh: text`有${total}棵树苗，每行种${size}棵，可以种几行？`,
    }),
  },
  {
    itemUnit: defineCountUnit('page', '页'),
    groupUnit: UNITS.day,
    describeTotal: (size, count) => ({
      en: text`I read ${size} pages every day. How many pages do I read in ${count} days?`,
      zh: text`我每天看${size}页书，${count}天能看多少页？`,
    }),
    describeSharing: (total, count) => ({
      en: text`I want to read ${total} pages in ${count} days, the same number each day. How many is that a day?`,
      zh: text`一本书有${total}页，要${count}天看完，平均每天看几页？`,
    }),
    describeGrouping: (total, size) => ({
      en: text`A book has ${total} pages. I read ${size} a day. How many days will it take?`,
      zh: text`一本书有${total}页，每天看${size}页，几天能看完？`,
    }),
  },
  {
    itemUnit: defineCountUnit('banana', '根'),
    groupUnit: defineCountUnit('monkey', '只'),
    describeTotal: (size, count) => ({
      en: text`A keeper gives ${size} bananas to each of ${count} monkeys. How many bananas is that?`,
      zh: text`每只猴子分${size}根香蕉，${count}只猴子一共要多少根？`,
    }),
    describeSharing: (total, count) => ({
      en: text`${total} bananas are shared equally by ${count} monkeys. How many does each get?`,
      zh: text`把${total}根香蕉平均分给${count}只猴子，每只分到几根？`,
    }),
    describeGrouping: (total, size) => ({
      en: text`A keeper has ${total} bananas and gives ${size} to each monkey. How many monkeys are fed?`,
      zh: text`有${total}根香蕉，每只猴子分${size}根，可以分给几只猴子？`,
    }),
  },
  {
    itemUnit: defineCountUnit('bead', '颗'),
    groupUnit: defineCountUnit('bracelet', '条'),
    describeTotal: (size, count) => ({
      en: text`One bracelet takes ${size} beads. How many beads do ${count} bracelets take?`,
      zh: text`穿一条手链要${size}颗珠子，穿${count}条要多少颗？`,
    }),
    describeSharing: (total, count) => ({
      en: text`It takes ${total} beads to make ${count} matching bracelets. How many are on each?`,
      zh: text`用${total}颗珠子穿了${count}条同样的手链，每条用几颗？`,
    }),
    describeGrouping: (total, size) => ({
      en: text`There are ${total} beads. A bracelet takes ${size}. How many bracelets can you make?`,
      zh: text`有${total}颗珠子，每${size}颗穿一条手链，能穿几条？`,
    }),
  },
];
