import type { Bilingual } from '../../authoring';

export interface CodeField {
  name: Bilingual;
  maxValue: number;
}

export interface CodeScheme {
  name: Bilingual;
  fields: CodeField[];
}

export const CODE_SCHEMES: CodeScheme[] = [
  {
    name: { en: 'student code', zh: '学号' },
    fields: [
      { name: { en: 'grade', zh: '年级' }, maxValue: 6 },
      { name: { en: 'class', zh: '班级' }, maxValue: 12 },
      { name: { en: 'seat', zh: '座号' }, maxValue: 40 },
    ],
  },
  {
    name: { en: 'ticket code', zh: '电影票编码' },
    fields: [
      { name: { en: 'screen', zh: '厅号' }, maxValue: 12 },
      { name: { en: 'row', zh: '排号' }, maxValue: 20 },
      { name: { en: 'seat', zh: '座号' }, maxValue: 30 },
    ],
  },
  {
    name: { en: 'mailbox code', zh: '信箱编码' },
    fields: [
      { name: { en: 'building', zh: '楼号' }, maxValue: 25 },
      { name: { en: 'floor', zh: '楼层' }, maxValue: 28 },
      { name: { en: 'door', zh: '房号' }, maxValue: 12 },
    ],
  },
  {
    name: { en: 'library code', zh: '图书编码' },
    fields: [
      { name: { en: 'bookcase', zh: '书架号' }, maxValue: 45 },
      { name: { en: 'shelf', zh: '层号' }, maxValue: 8 },
      { name: { en: 'book', zh: '序号' }, maxValue: 60 },
    ],
  },
  {
    name: { en: 'parking code', zh: '车位编码' },
    fields: [
      { name: { en: 'level', zh: '层号' }, maxValue: 6 },
      { name: { en: 'row', zh: '排号' }, maxValue: 18 },
      { name: { en: 'space', zh: '车位号' }, maxValue: 40 },
    ],
  },
  {
    name: { en: 'pickup code', zh: '取件码' },
    fields: [
      { name: { en: 'rack', zh: '货架号' }, maxValue: 30 },
      { name: { en: 'shelf', zh: '层号' }, maxValue: 6 },
      { name: { en: 'package', zh: '包裹号' }, maxValue: 50 },
    ],
  },
];
