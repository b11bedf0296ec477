import { useNavigation } from '@react-navigation/native';
import { startQuick } from '../../store/actions/quick';
import { useAppStore } from '../../store/hooks';
import { selectQuickStep } from '../../store/selectors/sessions';

/** Resumes the open round if it has answers. Otherwise draws a new one, so that items due today come first. */
export function useOpenQuick(): () => void {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  return () => {
    const hasAnswers = Object.keys(selectQuickStep(getState())?.open.answers ?? {}).length > 0;
    if (hasAnswers || dispatch(startQuick())) navigation.navigate('Quick');
  };
}
