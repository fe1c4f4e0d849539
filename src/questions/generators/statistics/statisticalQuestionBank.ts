import type { Bilingual } from '../../authoring';

interface QuestionPair {
  /** Answered with data that vary. */
  statistical: Bilingual;
  /** On the same subject, but with a single answer. */
  factual: Bilingual;
}

export const QUESTION_PAIRS: QuestionPair[] = [
  {
    statistical: {
      en: 'How tall are sixth graders?',
      zh: '六年级学生的身高是多少？',
    },
    factual: { en: 'How tall is our principal?', zh: '我们校长的身高是多少？' },
  },
  {
    statistical: {
      en: 'How old are the park’s visitors?',
      zh: '公园里的游客都是多大年龄？',
    },
    factual: { en: 'How old is our school?', zh: '我们学校建校多少年了？' },
  },
  {
    statistical: {
      en: 'How long do students sleep?',
      zh: '同学们每晚睡多长时间？',
    },
    factual: {
      en: 'How long did I sleep last night?',
      zh: '我昨晚睡了多长时间？',
    },
  },
  {
    statistical: {
      en: 'How heavy are newborn pandas?',
      zh: '刚出生的大熊猫一般有多重？',
    },
    factual: { en: 'How heavy is this melon?', zh: '这个西瓜有多重？' },
  },
  {
    statistical: {
      en: 'How many pets do families have?',
      zh: '各个家庭养了几只宠物？',
    },
    factual: { en: 'How many pets does Mia have?', zh: '小米家养了几只宠物？' },
  },
  {
    statistical: {
      en: 'How warm are July days here?',
      zh: '本地七月每天的气温是多少？',
    },
    factual: { en: 'How warm is this room now?', zh: '这个房间现在是多少度？' },
  },
  {
    statistical: {
      en: 'What do bikes cost in town?',
      zh: '城里各种自行车卖多少钱？',
    },
    factual: { en: 'What does this bike cost?', zh: '这辆自行车卖多少钱？' },
  },
  {
    statistical: {
      en: 'How many pages do novels have?',
      zh: '图书馆的书一般有多少页？',
    },
    factual: { en: 'How many pages are in this book?', zh: '这本书有多少页？' },
  },
  {
    statistical: {
      en: 'What shoe sizes do we wear?',
      zh: '全班同学穿多大号的鞋？',
    },
    factual: { en: 'What size is this shoe?', zh: '这只鞋是多大号的？' },
  },
  {
    statistical: {
      en: 'How do students get to school?',
      zh: '同学们都是怎样上学的？',
    },
    factual: {
      en: 'How did Kai get here today?',
      zh: '小凯今天是怎样上学的？',
    },
  },
  {
    statistical: {
      en: 'Which sports do teens like?',
      zh: '青少年喜欢哪些运动？',
    },
    factual: { en: 'Who won yesterday’s final?', zh: '昨天的决赛谁赢了？' },
  },
  {
    statistical: {
      en: 'How long do batteries last?',
      zh: '电池一般能用多长时间？',
    },
    factual: { en: 'How many days are in June?', zh: '六月有多少天？' },
  },
  {
    statistical: {
      en: 'How far can my classmates jump?',
      zh: '班里的同学能跳多远？',
    },
    factual: {
      en: 'How far was Leo’s last jump?',
      zh: '乐乐最后一次跳了多远？',
    },
  },
  {
    statistical: {
      en: 'How long do bus riders wait?',
      zh: '乘客等公交车一般要多久？',
    },
    factual: {
      en: 'How many seats are on this bus?',
      zh: '这辆公交车有多少个座位？',
    },
  },
  {
    statistical: {
      en: 'How big are classes in our city?',
      zh: '全市各班分别有多少人？',
    },
    factual: {
      en: 'How many are in our class today?',
      zh: '我们班今天到了多少人？',
    },
  },
];
