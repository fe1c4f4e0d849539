// Prints each form of a topic as a second solver receives it, without the answer.
import { parseArgs } from 'node:util';
import { listFormSamples } from '../../dev/gallery/formSamples';
import {
  parseIntegerOption,
  runCommand,
} from '../../scripts/support/commandLine';
import {
  selectTopics,
  TOPIC_OPTIONS,
} from '../../scripts/support/selectTopics';
import { formatLine } from '../../src/wording/plainText';
import { createLearnerView } from './learnerView';

const STYLE_KEYS = ['color', 'description', 'weight', 'size'];
const EXPRESSION_KEYS = [
  'value',
  'operand',
  'operator',
  'numerator',
  'items',
  'written',
  'base',
  'whole',
  'cents',
  'subscript',
  'isDigital',
];

/** Compact JSON in which «3 cm» stands for an expression node and ‹words› for a sentence. */
function formatSpec(spec) {
  return JSON.stringify(spec, (key, value) => {
    if (STYLE_KEYS.includes(key) && typeof value !== 'number') {
      return undefined;
    }
    if (value?.kind && EXPRESSION_KEYS.some(name => name in value)) {
      return `«${formatLine(value, 'en')}»`;
    }
    if (value?.en !== undefined) {
      return `‹${formatLine(value.en, 'en')}›`;
    }
    if (value?.one) {
      return { one: value.one };
    }
    return typeof value === 'number' ? Number(value.toFixed(2)) : value;
  }).replace(/"/g, '');
}

function formatView(question) {
  const { form, text, numbers, display, layout, diagram, choices } =
    createLearnerView(question);
  return [
    `- ${form} (${question.answer.kind}): ${text}`,
    numbers.length > 0 && `numbers ${numbers}`,
    display && `display ${formatLine(display, 'en')}`,
    layout && layout !== display && `layout ${formatLine(layout, 'en')}`,
    diagram && `diagram ${formatSpec(diagram)}`,
    choices &&
      `choices ${choices.map(choice => (choice.diagram ? formatSpec(choice.diagram) : choice.text)).join(' | ')}`,
  ]
    .filter(Boolean)
    .join('\n    ');
}

runCommand(() => {
  const { values: options } = parseArgs({
    options: {
      ...TOPIC_OPTIONS,
      count: { type: 'string', default: '1' },
      seed: { type: 'string', default: '1' },
    },
  });
  for (const topic of selectTopics(options)) {
    const samples = listFormSamples(
      topic,
      parseIntegerOption('seed', options.seed),
      parseIntegerOption('count', options.count),
    );
    console.log(`# ${topic.id}\n${samples.map(formatView).sort().join('\n')}`);
  }
});
