import type { Bilingual } from '../../authoring';

interface Study {
  subject: Bilingual;
  fairSample: Bilingual;
  biasedSamples: Bilingual[];
}

interface SurveyTask {
  name: Bilingual;
  reason: Bilingual;
}

const REASONS = {
  critical: {
    en: 'missing even one would matter',
    zh: '事关重大，一个也不能漏',
  },
  small: {
    en: 'the group is small and every answer is needed',
    zh: '范围小，而且需要每个人的数据',
  },
  destructive: {
    en: 'the test uses up whatever is tested',
    zh: '调查具有破坏性',
  },
  large: {
    en: 'there is far too much to check it all',
    zh: '范围太大，无法逐一调查',
  },
};

export const STUDIES: Study[] = [
  {
    subject: {
      en: 'the favorite sports of a school’s students',
      zh: '全校学生最喜欢的运动',
    },
    fairSample: {
      en: 'Names drawn from the school list',
      zh: '从全校名单中抽签',
    },
    biasedSamples: [
      { en: 'Players on the soccer team', zh: '调查校足球队的队员' },
      { en: 'Random students at the pool', zh: '在游泳馆随机调查学生' },
      { en: 'Everyone in one gym class', zh: '调查一个班的全体学生' },
    ],
  },
  {
    subject: {
      en: 'how often a town’s adults exercise',
      zh: '全镇成年人的锻炼情况',
    },
    fairSample: {
      en: 'Adults drawn from all addresses',
      zh: '从全镇住户中随机抽取',
    },
    biasedSamples: [
      { en: 'Random joggers in the town park', zh: '在公园随机调查晨跑的人' },
      { en: 'All the members of one gym', zh: '调查一家健身房的会员' },
      { en: 'Patients at the hospital', zh: '调查医院里的病人' },
    ],
  },
  {
    subject: {
      en: 'the quality of a day’s light bulbs',
      zh: '工厂一天生产的灯泡的质量',
    },
    fairSample: {
      en: 'Random bulbs from every hour',
      zh: '每小时随机抽取几个',
    },
    biasedSamples: [
      { en: 'The first bulbs made that day', zh: '抽取当天最先生产的一批' },
      { en: 'Random bulbs from the last box', zh: '从最后一箱中随机抽取' },
      { en: 'The bulbs that look the best', zh: '挑选外观最好的' },
    ],
  },
  {
    subject: {
      en: 'how much a school’s students read',
      zh: '全校学生的课外阅读量',
    },
    fairSample: {
      en: 'Random students in each grade',
      zh: '从各年级随机抽取学生',
    },
    biasedSamples: [
      { en: 'Random students in the library', zh: '在图书馆随机调查学生' },
      { en: 'All members of the book club', zh: '调查读书社的全体成员' },
      { en: 'Students who offer to answer', zh: '调查主动报名的学生' },
    ],
  },
  {
    subject: {
      en: 'the mass of an orchard’s apples',
      zh: '果园里苹果的单果质量',
    },
    fairSample: {
      en: 'Apples from random trees all over',
      zh: '在全园随机选树采摘',
    },
    biasedSamples: [
      { en: 'The biggest apple on every tree', zh: '摘每棵树上最大的苹果' },
      { en: 'Random apples from one tree', zh: '在一棵树上随机采摘' },
      { en: 'Apples that fell to the ground', zh: '捡落在地上的苹果' },
    ],
  },
  {
    subject: {
      en: 'how a city’s workers get to work',
      zh: '全市上班族的出行方式',
    },
    fairSample: {
      en: 'Workers drawn from a city list',
      zh: '从全市上班族中随机抽取',
    },
    biasedSamples: [
      { en: 'Random people at a subway stop', zh: '在地铁站随机调查' },
      { en: 'Drivers in a large parking lot', zh: '在大型停车场调查司机' },
      { en: 'All the workers in one office', zh: '调查一家公司的全体员工' },
    ],
  },
  {
    subject: {
      en: 'the eyesight of a city’s students',
      zh: '全市学生的视力情况',
    },
    fairSample: {
      en: 'Random students from all schools',
      zh: '从全市各校随机抽取',
    },
    biasedSamples: [
      { en: 'Random students at an eye clinic', zh: '在眼科诊所随机抽取' },
      { en: 'All the first graders in the city', zh: '调查全市一年级学生' },
      { en: 'Students who sit in front rows', zh: '调查坐在前排的学生' },
    ],
  },
  {
    subject: {
      en: 'what students think of school lunch',
      zh: '全校学生对午餐的满意度',
    },
    fairSample: {
      en: 'Names drawn from every class',
      zh: '在每个班抽签选人',
    },
    biasedSamples: [
      { en: 'Students who go back for more', zh: '调查去添饭的学生' },
      { en: 'Students who wrote to complain', zh: '调查提过意见的学生' },
      { en: 'Your own closest friends', zh: '调查自己的好朋友' },
    ],
  },
  {
    subject: {
      en: 'how much water a city’s homes use',
      zh: '全市家庭的用水量',
    },
    fairSample: {
      en: 'Random homes in every district',
      zh: '从各城区随机抽取家庭',
    },
    biasedSamples: [
      { en: 'Random homes that have gardens', zh: '从有花园的家庭中随机抽取' },
      { en: 'All the homes on one street', zh: '调查一条街上的所有家庭' },
      { en: 'Homes where one person lives', zh: '调查独居的家庭' },
    ],
  },
  {
    subject: { en: 'the water quality of a large lake', zh: '一个大湖的水质' },
    fairSample: {
      en: 'Water from random spots all over',
      zh: '在全湖随机选点取水',
    },
    biasedSamples: [
      { en: 'Water from beside a drain pipe', zh: '在排水口附近取水' },
      { en: 'Water from random spots by a dock', zh: '在一个码头边随机取水' },
      { en: 'Water that looks the clearest', zh: '在看起来最清的地方取水' },
    ],
  },
];

export const CENSUS_TASKS: SurveyTask[] = [
  {
    name: { en: 'Screening a flight’s passengers', zh: '登机前对旅客进行安检' },
    reason: REASONS.critical,
  },
  {
    name: { en: 'Checking a rocket’s parts', zh: '检查火箭的零部件' },
    reason: REASONS.critical,
  },
  {
    name: {
      en: 'Sizing uniforms for one class',
      zh: '为一个班的同学量校服尺寸',
    },
    reason: REASONS.small,
  },
  {
    name: { en: 'Finding one team’s heights', zh: '了解一支篮球队队员的身高' },
    reason: REASONS.small,
  },
  {
    name: { en: 'Checking an elevator’s cables', zh: '检查一部电梯的钢缆' },
    reason: REASONS.critical,
  },
  {
    name: { en: 'Finding one class’s birthdays', zh: '了解本班同学的生日' },
    reason: REASONS.small,
  },
  {
    name: { en: 'Proofreading an exam paper', zh: '检查一份试卷中的错别字' },
    reason: REASONS.critical,
  },
  {
    name: {
      en: 'Finding one office’s lunch orders',
      zh: '统计一个办公室的订餐情况',
    },
    reason: REASONS.small,
  },
];

export const SAMPLING_TASKS: SurveyTask[] = [
  {
    name: { en: 'Testing how long bulbs last', zh: '了解一批灯泡的使用寿命' },
    reason: REASONS.destructive,
  },
  {
    name: {
      en: 'Crash-testing a batch of cars',
      zh: '检测一批汽车的抗撞击能力',
    },
    reason: REASONS.destructive,
  },
  {
    name: {
      en: 'Finding a nation’s sleep habits',
      zh: '了解全国中学生的睡眠时间',
    },
    reason: REASONS.large,
  },
  {
    name: { en: 'Tasting a truckload of melons', zh: '了解一车西瓜的甜度' },
    reason: REASONS.destructive,
  },
  {
    name: {
      en: 'Finding a TV show’s audience',
      zh: '调查一档电视节目的收视率',
    },
    reason: REASONS.large,
  },
  {
    name: { en: 'Testing the water in a river', zh: '检测一条河的水质' },
    reason: REASONS.large,
  },
  {
    name: { en: 'Testing a batch of fireworks', zh: '检测一批烟花的燃放效果' },
    reason: REASONS.destructive,
  },
  {
    name: { en: 'Measuring the fish in a lake', zh: '了解一个湖里鱼的体长' },
    reason: REASONS.large,
  },
];
