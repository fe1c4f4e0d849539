// Runs the topic checks over any number of seeds. The options are in docs/adding-a-topic.md.
import { parseArgs } from 'node:util';
import {
  parseIntegerOption,
  runCommand,
} from '../../scripts/support/commandLine';
import {
  selectTopics,
  TOPIC_OPTIONS,
} from '../../scripts/support/selectTopics';
import { checkTopic } from './checkTopic';

const MAX_REPORTS_PER_TOPIC = 6;

function printFaults(topic, faults) {
  const faultsByKind = new Map();
  for (const fault of faults) {
    const kind = `${fault.check} ${fault.form} ${fault.message.replace(/[^a-z]/g, '').slice(0, 16)}`;
    faultsByKind.set(kind, {
      fault: faultsByKind.get(kind)?.fault ?? fault,
      count: (faultsByKind.get(kind)?.count ?? 0) + 1,
    });
  }
  for (const { fault, count } of [...faultsByKind.values()].slice(
    0,
    MAX_REPORTS_PER_TOPIC,
  )) {
    console.log(
      `${topic.id} [${fault.check}] ${fault.form ?? ''} seed ${fault.seed ?? '-'} (×${count}): ${fault.message}`,
    );
  }
}

runCommand(() => {
  const { values: options } = parseArgs({
    options: {
      ...TOPIC_OPTIONS,
      count: { type: 'string', default: '50' },
      seed: { type: 'string', default: '1' },
      skip: { type: 'string' },
    },
  });
  const topics = selectTopics(options);
  let failedCount = 0;
  for (const topic of topics) {
    const faults = checkTopic(
      topic,
      parseIntegerOption('count', options.count),
      parseIntegerOption('seed', options.seed),
    ).filter(({ check }) => check !== options.skip);
    printFaults(topic, faults);
    failedCount += faults.length > 0 ? 1 : 0;
  }
  console.log(`${topics.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
});
