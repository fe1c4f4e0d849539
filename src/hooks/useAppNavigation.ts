import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Topic } from '../types/curriculum';
import type { RootStackParams } from '../types/navigation';
import type { Learner } from '../types/records';
import { useLearner } from './useLearner';
import { useLearnerStore, useSessionStore } from './useRuntime';

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

/** The routes that may stay under Practice. A child must not land on a gated screen or an old summary. */
const PRACTICE_PARENTS = ['Profiles', 'Home', 'Browser', 'Search'];

export function useStartPractice(): (topic: Topic, learner?: Learner) => void {
  const navigation = useAppNavigation();
  const activeLearner = useLearner();
  const selectLearner = useLearnerStore(state => state.selectLearner);
  const startSession = useSessionStore(state => state.startSession);
  return (topic, learner = activeLearner) => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    if (learner.id !== activeLearner.id) {
      selectLearner(learner.id);
    }
    startSession(learner, topic);
    const parents = navigation
      .getState()
      .routes.filter(({ name }) => PRACTICE_PARENTS.includes(name));
    navigation.reset({
      index: parents.length,
      routes: [
        ...parents.map(({ key, name }) => ({ key, name })),
        { name: 'Practice' },
      ],
    });
  };
}

/** Goes back once, however often it is called. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
