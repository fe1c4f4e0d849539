import {
  pickForLevel,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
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
  const askForm = pickForLevel(
    random,
    level,
    [askMeetingTime, askCatchUpTime],
    [
      askSecondSpeed,
      askMeetingAfterHeadStart,
      askCatchUpAfterDelay,
      askLappingTime,
    ],
  );
  return askForm(random);
}
