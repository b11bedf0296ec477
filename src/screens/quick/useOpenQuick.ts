import { useNavigation } from '@react-navigation/native';
import { startQuick } from '../../store/actions/quick';
import { useAppStore } from '../../store/hooks';
import { selectQuickStep } from '../../store/selectors/sessions';

/** Opens quick mode on the round under way, or on a new one. */
export function useOpenQuick(): () => void {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  return () => {
    if (selectQuickStep(getState()) || dispatch(startQuick())) navigation.navigate('Quick');
  };
}
