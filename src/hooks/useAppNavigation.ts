import { CommonActions, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { selectActiveLearner } from '../stores/learnerStore';
import type { Topic } from '../types/curriculum';
import type { RootStackParams } from '../types/navigation';
import type { Learner } from '../types/records';
import { useRuntime } from './useRuntime';

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

/** The routes that may stay under Practice. A child must not land on a gated screen or an old summary. */
const PRACTICE_PARENTS = ['Profiles', 'Home', 'Browser', 'Search'];

export function useStartPractice(): (topic: Topic, learner?: Learner) => void {
  const navigation = useAppNavigation();
  const { learnerStore, sessionStore } = useRuntime();
  return (topic, learner = selectActiveLearner(learnerStore.getState())) => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (!learner || !navigation.isFocused()) {
      return;
    }
    const { activeLearnerId, selectLearner } = learnerStore.getState();
    if (learner.id !== activeLearnerId) {
      selectLearner(learner.id);
    }
    sessionStore.getState().startSession(learner, topic);
    navigation.dispatch(state => {
      // The route objects are kept, because a screen renders again when its route is a new object.
      const parents = state.routes.filter(({ name }) =>
        PRACTICE_PARENTS.includes(name),
      );
      return CommonActions.reset({
        ...state,
        index: parents.length,
        routes: [...parents, { name: 'Practice' }],
      });
    });
  };
}

/** Goes back once, however often it is called. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
