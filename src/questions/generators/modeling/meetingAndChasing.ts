import type { GeneratorContext, Problem, Random } from '../../authoring';
import {
  askCatchUpAfterDelay,
  askCatchUpTime,
  askLappingTime,
} from './chasingStories';
import {
  askMeetingAfterHeadStart,
  askMeetingTime,
  askSecondSpeed,
} from './meetingStories';

export function generateMeetingAndChasing(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const easyForms = [askMeetingTime, askCatchUpTime];
  const askForm = random.pickOne(
    level === 'easy'
      ? easyForms
      : [
          ...easyForms,
          askSecondSpeed,
          askMeetingAfterHeadStart,
          askCatchUpAfterDelay,
          askLappingTime,
        ],
  );
  return askForm(random);
}
